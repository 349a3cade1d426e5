import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Verification} from '@lutong/contract';
import type {Tone} from '../../theme/colors';
import {StatusChip} from '../basic/StatusChip';

const TONES: Record<Verification, Tone> = {
  pending_verification: 'warning',
  verified: 'success',
  rejected: 'danger',
};

export function VerificationChip({
  verification,
}: {
  verification: Verification;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip
      label={t(`verification.${verification}`)}
      tone={TONES[verification]}
    />
  );
}
