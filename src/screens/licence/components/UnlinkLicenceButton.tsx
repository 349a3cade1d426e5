import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {licenceApi} from '../../../api/licence';
import {SubmitButton} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useShowToast} from '../../../context/toast';
import {useSubmission} from '../../../hooks/useSubmission';

export function UnlinkLicenceButton(): ReactNode {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const unlinking = useSubmission(licenceApi.unlinkLicence);

  async function unlinkLicence(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('licence.unlinkTitle'),
      message: t('licence.unlinkMessage'),
      confirmLabel: t('licence.unlink'),
      isDestructive: true,
    });
    if (isConfirmed && (await unlinking.submit({})).data) {
      showToast(t('licence.unlinked'));
    }
  }

  return (
    <SubmitButton
      variant="danger"
      icon="link-variant-off"
      label={t('licence.unlink')}
      submission={unlinking}
      onPress={unlinkLicence}
    />
  );
}
