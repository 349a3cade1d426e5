import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {HIGH_POINTS_THRESHOLD} from '@lutong/contract';
import {AppText, ListGroup, ListRow, Section} from '../../../components';

interface PointsChangeProps {
  pointsUsed: number;
  addedPoints: number;
}

export function PointsChange({
  pointsUsed,
  addedPoints,
}: PointsChangeProps): ReactNode {
  const {t} = useTranslation();
  const totalPoints = pointsUsed + addedPoints;
  return (
    <Section title={t('licence.pointsTitle')}>
      <ListGroup>
        <ListRow
          label={t('violations.pointsBefore')}
          value={t('formats.points', {count: pointsUsed})}
        />
        <ListRow
          label={t('violations.pointsAdded')}
          value={`+${t('formats.points', {count: addedPoints})}`}
        />
        <ListRow
          label={t('violations.pointsAfter')}
          detail={t('licence.pointsHint')}
          value={
            <AppText
              variant="title"
              color={totalPoints >= HIGH_POINTS_THRESHOLD ? 'danger' : 'text'}>
              {t('formats.points', {count: totalPoints})}
            </AppText>
          }
        />
      </ListGroup>
    </Section>
  );
}
