import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {
  getDaySchedule,
  listDatesFrom,
  type DaySchedule,
  type IsoDate,
  type OfficeHours,
} from '@lutong/contract';
import {
  AppText,
  Button,
  Column,
  ListGroup,
  Notice,
  Row,
  Section,
} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import {CONTROL_HEIGHT, SPACE} from '../../../theme/metrics';
import {useTextScaledSize} from '../../../hooks/useTextScaledSize';
import {
  formatDay,
  formatIntervals,
  formatOverride,
  formatTimeZoneNote,
  formatUnconfirmed,
} from '../officeText';

const INITIAL_DAY_COUNT = 7;
const EXPANDED_DAY_COUNT = 42;
const MIN_DAY_WIDTH = 80;

function DayRow({day, today}: {day: DaySchedule; today: IsoDate}): ReactNode {
  const {t} = useTranslation();
  const minWidth = useTextScaledSize(MIN_DAY_WIDTH);
  const override = formatOverride(day.override);
  return (
    <Row accessible isWrapping style={styles.row}>
      <Column gap="xs" isFlexible style={{minWidth}}>
        <AppText variant="label">
          {day.date === today
            ? t('offices.hours.today')
            : formatDay(day.date, today)}
        </AppText>
        {override ? (
          <AppText variant="caption" color="warning">
            {override}
          </AppText>
        ) : null}
      </Column>
      <AppText
        color={day.intervals.length > 0 ? 'text' : 'muted'}
        style={styles.hours}>
        {formatIntervals(day.intervals)}
      </AppText>
    </Row>
  );
}

export function ComingDays({office}: {office: OfficeHours}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const days = listDatesFrom(today, dayCount).map(date =>
    getDaySchedule(office, date),
  );
  const warning = formatUnconfirmed(days);
  const timeZoneNote = formatTimeZoneNote();

  return (
    <Section title={t('offices.hours.title')}>
      {warning ? (
        <Notice
          tone="warning"
          title={warning}
          detail={t('offices.hours.unconfirmedHint')}
        />
      ) : null}
      {timeZoneNote ? (
        <Notice tone="muted" icon="clock-outline" title={timeZoneNote} />
      ) : null}
      <ListGroup>
        {days.map(day => (
          <DayRow key={day.date} day={day} today={today} />
        ))}
      </ListGroup>
      {dayCount < EXPANDED_DAY_COUNT && (
        <Button
          variant="link"
          label={t('offices.hours.showMore')}
          onPress={() => setDayCount(EXPANDED_DAY_COUNT)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.sm,
    rowGap: 0,
    alignContent: 'center',
  },
  hours: {textAlign: 'right', fontVariant: ['tabular-nums']},
});
