import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {applicationsApi} from '../../../api/applications';
import {SubmitButton} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useShowToast} from '../../../context/toast';
import {useSubmission} from '../../../hooks/useSubmission';

export function WithdrawButton({
  applicationId,
}: {
  applicationId: string;
}): ReactNode {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const showToast = useShowToast();
  const withdrawal = useSubmission(applicationsApi.withdrawApplication);

  async function withdrawApplication(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('applications.withdrawTitle'),
      message: t('applications.withdrawMessage'),
      confirmLabel: t('applications.withdraw'),
      cancelLabel: t('applications.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await withdrawal.submit({params: {id: applicationId}});
    // In both cases the refreshed application no longer shows this button.
    if (!error) {
      showToast(t('applications.withdrawn'));
    } else if (error.code === 'application_state_changed') {
      showToast(t('applications.tooLateToWithdraw'));
    }
  }

  return (
    <SubmitButton
      variant="danger"
      icon="undo-variant"
      label={t('applications.withdraw')}
      submission={withdrawal}
      onPress={withdrawApplication}
    />
  );
}
