import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HIGH_POINTS_THRESHOLD, MAX_LICENCE_POINTS} from '@lutong/contract';
import {AppText, Card, Section, SegmentBar} from '../../../components';

export function PointsMeter({pointsUsed}: {pointsUsed: number}): ReactNode {
  const {t} = useTranslation();
  return (
    <Section title={t('licence.pointsTitle')}>
      <Card>
        <AppText variant="title">
          {t('licence.pointsUsed', {count: pointsUsed})}
        </AppText>
        <SegmentBar
          filledCount={pointsUsed}
          segmentCount={MAX_LICENCE_POINTS}
          color={pointsUsed >= HIGH_POINTS_THRESHOLD ? 'danger' : 'accent'}
          height={12}
        />
        <AppText variant="caption" color="muted">
          {t('licence.pointsHint')}
        </AppText>
      </Card>
    </Section>
  );
}
