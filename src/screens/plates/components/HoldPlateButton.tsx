import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  PLATE_HOLD_DAYS,
  type PlateCandidate,
  type PlatePick,
} from '@lutong/contract';
import {platesApi} from '../../../api/plates';
import {SubmitButton} from '../../../components';
import {useAskConfirmation} from '../../../context/dialog';
import {useSubmission} from '../../../hooks/useSubmission';

interface HoldPlateButtonProps {
  pick: PlatePick;
  candidateId: string | undefined;
}

export function HoldPlateButton({
  pick,
  candidateId,
}: HoldPlateButtonProps): ReactNode {
  const {t} = useTranslation();
  const askConfirmation = useAskConfirmation();
  const holding = useSubmission(platesApi.holdPlate);
  const candidate = pick.candidates.find(({id}) => id === candidateId);

  async function confirmAndHold({id, number}: PlateCandidate): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('plates.holdTitle', {plate: formatPlateNumber(number)}),
      message: t('plates.holdMessage', {count: PLATE_HOLD_DAYS}),
      confirmLabel: t('plates.holdAction'),
    });
    if (isConfirmed) {
      await holding.submit({params: {id: pick.id}, body: {candidateId: id}});
    }
  }

  return (
    <SubmitButton
      label={t('plates.hold')}
      gate={{
        needsVerification: true,
        feature: 'plate_pick',
        region: pick.region,
      }}
      submission={holding}
      isDisabled={!candidate}
      onPress={() => candidate && confirmAndHold(candidate)}
    />
  );
}
