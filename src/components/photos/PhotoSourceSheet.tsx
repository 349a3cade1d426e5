import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePickPhotos} from '../../hooks/usePickPhotos';
import type {LocalPhoto, PhotoRequest, PhotoSource} from '../../types/device';
import {ListGroup, ListRow} from '../basic/ListGroup';
import {Sheet} from '../sheets/Sheet';

interface PhotoSourceSheetProps extends Omit<PhotoRequest, 'source'> {
  /** Called only with at least one photo. */
  onPicked(photos: LocalPhoto[]): void;
  onClose(): void;
}

export function PhotoSourceSheet({
  onPicked,
  onClose,
  ...request
}: PhotoSourceSheetProps): ReactNode {
  const {t} = useTranslation();
  const pickPhotos = usePickPhotos();

  async function pickFrom(source: PhotoSource): Promise<void> {
    onClose();
    const photos = await pickPhotos({...request, source});
    if (photos.length > 0) {
      onPicked(photos);
    }
  }

  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="camera-outline"
          label={t('photos.source.camera')}
          onPress={() => pickFrom('camera')}
        />
        <ListRow
          icon="image-multiple-outline"
          label={t('photos.source.library')}
          onPress={() => pickFrom('library')}
        />
      </ListGroup>
    </Sheet>
  );
}
