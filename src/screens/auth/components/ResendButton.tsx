import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../../api/account';
import {Button, Column, ErrorNotice} from '../../../components';
import {useShowToast} from '../../../context/toast';
import {useServerTime} from '../../../hooks/useServerTime';
import {useIsOnline} from '../../../hooks/useStore';
import {useSubmission} from '../../../hooks/useSubmission';

interface ResendButtonProps {
  phone: string;
  initialResendAt: string;
  onResent(): void;
}

export function ResendButton({
  phone,
  initialResendAt,
  onResent,
}: ResendButtonProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const codeRequest = useSubmission(accountApi.requestCode);
  const [resendAt, setResendAt] = useState(initialResendAt);
  const seconds = Math.ceil(
    (Date.parse(resendAt) - useServerTime(1000)) / 1000,
  );

  async function resendCode(): Promise<void> {
    const {data} = await codeRequest.submit({body: {phone}});
    if (data) {
      setResendAt(data.resendAt);
      showToast(t('signIn.resent'));
      onResent();
    }
  }

  return (
    <Column>
      {codeRequest.error && <ErrorNotice error={codeRequest.error} />}
      <Button
        variant="link"
        label={
          seconds > 0 ? t('signIn.resendIn', {seconds}) : t('signIn.resend')
        }
        isDisabled={seconds > 0 || !isOnline}
        isBusy={codeRequest.isSubmitting}
        onPress={resendCode}
      />
    </Column>
  );
}
