import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_LICENCE_POINTS,
  type Licence,
  type RefusalCode,
  type Violation,
} from '@lutong/contract';
import {createApiError} from '../../../api/apiError';
import {violationsApi} from '../../../api/violations';
import {ErrorNotice, SubmitButton} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useSubmission} from '../../../hooks/useSubmission';
import {getHandlingGate} from '../handlingGate';

interface ConfirmHandlingButtonProps {
  violation: Violation;
  licence: Licence;
  /** What the server would answer, by the same rule. */
  refusal: RefusalCode | null;
  isDriverConfirmed: boolean;
  onHandled(): void;
}

export function ConfirmHandlingButton({
  violation,
  licence,
  refusal,
  isDriverConfirmed,
  onHandled,
}: ConfirmHandlingButtonProps): ReactNode {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const handling = useSubmission(violationsApi.handleViolation);
  const gate = getHandlingGate(violation);
  const reachesPointsLimit =
    violation.points > 0 &&
    licence.pointsUsed + violation.points === MAX_LICENCE_POINTS;

  function confirmWithholding(): Promise<boolean> {
    return askConfirmation({
      title: t('violations.withholding.title'),
      message: t('violations.withholding.message'),
      confirmLabel: t('violations.withholding.confirm'),
      isDestructive: true,
    });
  }

  async function handleViolation(): Promise<void> {
    if (reachesPointsLimit && !(await confirmWithholding())) {
      return;
    }
    const outcome = await handling.submit({
      params: {id: violation.id},
      body: {
        licenceId: licence.id,
        expectedTotalPoints: licence.pointsUsed + violation.points,
      },
    });
    if (outcome.data) {
      onHandled();
    }
  }

  return (
    <>
      {refusal && <ErrorNotice error={createApiError(refusal)} gate={gate} />}
      <SubmitButton
        label={t('violations.confirm')}
        gate={gate}
        submission={refusal ? undefined : handling}
        isDisabled={refusal !== null || !isDriverConfirmed}
        onPress={handleViolation}
      />
    </>
  );
}
