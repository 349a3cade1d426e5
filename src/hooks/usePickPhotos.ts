import {useTranslation} from 'react-i18next';
import {useDevice} from '../context/device';
import {useAskConfirmation} from '../context/dialog';
import {useShowToast} from '../context/toast';
import type {LocalPhoto, PhotoRequest} from '../types/device';

/** Resolves with the usable photos, after explaining any failure to the user. */
export function usePickPhotos(): (
  request: PhotoRequest,
) => Promise<LocalPhoto[]> {
  const {t} = useTranslation();
  const {photos, permissions} = useDevice();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();

  async function offerSettings({source}: PhotoRequest): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t(`photos.denied.${source}`),
      message: t('photos.deniedHint'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  return async request => {
    const result = await photos.pickPhotos(request);
    if (result.status === 'picked') {
      if (result.unreadableCount > 0) {
        showToast(t('photos.unreadable', {count: result.unreadableCount}));
      }
      return result.photos;
    }
    if (result.status === 'denied') {
      await offerSettings(request);
    } else if (result.status === 'unavailable') {
      showToast(t(`photos.unavailable.${request.source}`));
    }
    return [];
  };
}
