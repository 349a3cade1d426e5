import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getCandidateState,
  type PlateCandidate,
  type PlateCandidateState,
} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  PlateBadge,
  Row,
  Section,
  StatusChip,
} from '../../../components';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatOfficialTime} from '../../../i18n/format';
import type {Tone} from '../../../theme/colors';

const STATE_TONES: Record<PlateCandidateState, Tone> = {
  offered: 'muted',
  held: 'accent',
  used: 'success',
  expired: 'muted',
};

export function HoldCard({hold}: {hold: PlateCandidate}): ReactNode {
  const {t} = useTranslation();
  const state = getCandidateState(hold, useServerTime());
  const time = formatOfficialTime(hold.heldUntil);
  return (
    <Card>
      <Row isSpread gap="sm">
        <PlateBadge
          plate={{plateNumber: hold.number, plateType: hold.plateType}}
          isLarge={state === 'held'}
        />
        <StatusChip
          label={t(`plates.states.${state}`)}
          tone={STATE_TONES[state]}
        />
      </Row>
      <Column gap="xs">
        {state === 'held' && (
          <AppText variant="label">{t('plates.heldUntil', {time})}</AppText>
        )}
        {state === 'expired' && (
          <AppText>
            {hold.endReason
              ? t(`plates.endReasons.${hold.endReason}`)
              : t('plates.expiredAt', {time})}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {t('plates.vinLine', {vin: hold.vin})}
        </AppText>
      </Column>
    </Card>
  );
}

export function HoldSection({
  title,
  holds,
}: {
  title: string;
  holds: PlateCandidate[];
}): ReactNode {
  if (holds.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {holds.map(hold => (
        <HoldCard key={hold.id} hold={hold} />
      ))}
    </Section>
  );
}
