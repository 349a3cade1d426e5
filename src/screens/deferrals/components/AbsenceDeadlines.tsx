import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  getLatestDeferralDate,
  listDeadlines,
  type Deadline,
  type IsoDate,
} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  DEADLINE_ICONS,
  DueChip,
  EmptyState,
  IconDisc,
  Notice,
  Row,
  Section,
} from '../../../components';
import {formatDate} from '../../../i18n/format';
import {getDeferralOption, type DeferralOverview} from '../deferralOptions';
import {OptionStatus} from './OptionStatus';
import {RequestButtons} from './RequestButtons';

interface AbsenceProps {
  overview: DeferralOverview;
  returnDate: IsoDate;
}

function DeadlineHeading({
  deadline: {kind, date, vehicle},
}: {
  deadline: Deadline;
}): ReactNode {
  const {t} = useTranslation();
  const dueText = t('deferrals.due', {date: formatDate(date)});
  return (
    <Row>
      <IconDisc name={DEADLINE_ICONS[kind]} />
      <Column gap="xs" isFlexible>
        <Row isSpread gap="xs">
          <AppText variant="title" role="heading">
            {t(`deadlines.${kind}`)}
          </AppText>
          <DueChip date={date} />
        </Row>
        <AppText variant="caption" color="muted">
          {vehicle
            ? `${formatPlateNumber(vehicle.plateNumber)} · ${dueText}`
            : dueText}
        </AppText>
      </Column>
    </Row>
  );
}

function DeadlineAdvice({
  overview,
  returnDate,
  deadline,
}: AbsenceProps & {deadline: Deadline}): ReactNode {
  const {t} = useTranslation();
  const {licence} = overview;
  if (deadline.vehicle) {
    return (
      <Notice
        tone="muted"
        title={t('absence.notDeferrable')}
        detail={t(`absence.advice.${deadline.kind}`)}
      />
    );
  }
  if (!licence) {
    return null;
  }
  const option = getDeferralOption(overview, licence, deadline.kind);
  const latestDate = getLatestDeferralDate(deadline.date);
  return (
    <>
      <OptionStatus option={option} region={licence.issueRegion} />
      {latestDate < returnDate && option.status !== 'no_date_left' && (
        <Notice
          tone="warning"
          title={t('absence.tooLong')}
          detail={t('absence.tooLongHint', {date: formatDate(latestDate)})}
        />
      )}
      <RequestButtons option={option} />
    </>
  );
}

export function AbsenceDeadlines({
  overview,
  returnDate,
}: AbsenceProps): ReactNode {
  const {t} = useTranslation();
  // The day of return is included: it leaves no time for an errand.
  const deadlines = listDeadlines(overview.vehicles, overview.licence).filter(
    ({date}) => date <= returnDate,
  );
  if (deadlines.length === 0) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={t('absence.nothingDue')}
        hint={t('absence.linkedOnly')}
      />
    );
  }

  return (
    <Section title={t('absence.dueCount', {count: deadlines.length})}>
      {deadlines.map(deadline => (
        <Card key={`${deadline.kind}:${deadline.vehicle?.id}`}>
          <DeadlineHeading deadline={deadline} />
          <DeadlineAdvice
            overview={overview}
            returnDate={returnDate}
            deadline={deadline}
          />
        </Card>
      ))}
      <AppText variant="caption" color="muted">
        {t('absence.linkedOnly')}
      </AppText>
    </Section>
  );
}
