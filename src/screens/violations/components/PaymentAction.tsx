import {useState, type ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {findPaymentRefusal, type ViolationDetail} from '@lutong/contract';
import {createApiError} from '../../../api/apiError';
import {violationsApi} from '../../../api/violations';
import {ErrorNotice, Notice, SubmitButton} from '../../../components';
import {useSubmission} from '../../../hooks/useSubmission';
import {formatYuan} from '../../../i18n/format';
import {getHandlingGate} from '../handlingGate';

interface PaymentActionProps {
  violation: ViolationDetail;
  refresh(): Promise<unknown>;
}

function CheckPaymentButton({
  refresh,
}: Pick<PaymentActionProps, 'refresh'>): ReactNode {
  const {t} = useTranslation();
  const [isChecking, setIsChecking] = useState(false);

  async function checkPayment(): Promise<void> {
    setIsChecking(true);
    await refresh();
    setIsChecking(false);
  }

  return (
    <SubmitButton
      variant="secondary"
      icon="refresh"
      label={t('payment.check')}
      submission={{isSubmitting: isChecking, error: undefined}}
      onPress={checkPayment}
    />
  );
}

function PayButton({violation}: {violation: ViolationDetail}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const payment = useSubmission(violationsApi.startPayment);

  async function openPaymentPage(): Promise<void> {
    const {data: page} = await payment.submit({params: {id: violation.id}});
    if (page && navigation.isFocused()) {
      navigation.navigate('Payment', {violationId: violation.id, page});
    }
  }

  return (
    <>
      {violation.paymentStatus === 'failed' && !payment.error && (
        <Notice
          tone="danger"
          title={t('payment.failedTitle')}
          detail={t('payment.failedHint')}
        />
      )}
      <SubmitButton
        label={t('payment.pay', {amount: formatYuan(violation.fine)})}
        gate={{needsVerification: true}}
        submission={payment}
        onPress={openPaymentPage}
      />
    </>
  );
}

/** "Pay", or why an earlier payment must be settled first. */
export function PaymentAction({
  violation,
  refresh,
}: PaymentActionProps): ReactNode {
  const refusal = findPaymentRefusal(violation);
  if (!refusal) {
    return <PayButton violation={violation} />;
  }
  return (
    <>
      <ErrorNotice
        tone="warning"
        error={createApiError(refusal)}
        gate={getHandlingGate(violation)}
      />
      <CheckPaymentButton refresh={refresh} />
    </>
  );
}
