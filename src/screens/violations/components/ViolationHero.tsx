import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPlateNumber, type Violation} from '@lutong/contract';
import {AppText, HeroCard, Row, ViolationStateChip} from '../../../components';
import {formatYuan} from '../../../i18n/format';

export function ViolationHero({violation}: {violation: Violation}): ReactNode {
  const {t} = useTranslation();
  return (
    <HeroCard
      facts={[
        {
          label: t('violations.fine'),
          value:
            violation.fine > 0
              ? formatYuan(violation.fine)
              : t('violations.noFine'),
        },
        {
          label: t('violations.points'),
          value: t('formats.points', {count: violation.points}),
        },
      ]}>
      <Row isSpread gap="sm">
        <AppText variant="title" color="onHeroMuted">
          {formatPlateNumber(violation.plateNumber)}
        </AppText>
        <ViolationStateChip violation={violation} />
      </Row>
      <AppText variant="sheetTitle" color="onHero">
        {violation.description}
      </AppText>
    </HeroCard>
  );
}
