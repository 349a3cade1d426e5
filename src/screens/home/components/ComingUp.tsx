import {Fragment, useState, type ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  getUrgency,
  listDeadlines,
  type Deadline,
  type Home,
} from '@lutong/contract';
import {
  Button,
  DEADLINE_ICONS,
  DeferralLink,
  DueChip,
  ListGroup,
  ListRow,
  Section,
} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import {formatDate} from '../../../i18n/format';

const MIN_VISIBLE_COUNT = 3;

function DeadlineRow({
  deadline: {kind, date, vehicle},
}: {
  deadline: Deadline;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={DEADLINE_ICONS[kind]}
      label={t(`deadlines.${kind}`)}
      value={vehicle && formatPlateNumber(vehicle.plateNumber)}
      detail={formatDate(date)}
      detailValue={<DueChip date={date} />}
      onPress={() =>
        vehicle
          ? navigation.navigate('VehicleDetail', {vehicleId: vehicle.id})
          : navigation.navigate('Licence')
      }
    />
  );
}

/** Every due date, most urgent first. Only distant ones are ever collapsed. */
export function ComingUp({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const deadlines = listDeadlines(home.vehicles, home.licence);
  const urgentCount = deadlines.filter(
    ({date}) => getUrgency(date, today) !== 'later',
  ).length;
  const collapsedCount = Math.max(urgentCount, MIN_VISIBLE_COUNT);
  if (deadlines.length === 0) {
    return null;
  }

  return (
    <Section title={t('home.comingUp')}>
      <ListGroup>
        {deadlines
          .slice(0, isExpanded ? undefined : collapsedCount)
          .map(deadline => (
            <Fragment key={`${deadline.kind}:${deadline.vehicle?.id}`}>
              <DeadlineRow deadline={deadline} />
              {home.licence && !deadline.vehicle && (
                <DeferralLink
                  licence={home.licence}
                  obligation={deadline.kind}
                />
              )}
            </Fragment>
          ))}
        {deadlines.length > collapsedCount && (
          <Button
            variant="link"
            label={
              isExpanded
                ? t('home.showFewer')
                : t('home.showAll', {count: deadlines.length})
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
