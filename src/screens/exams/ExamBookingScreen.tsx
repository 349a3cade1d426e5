import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ResourceScreen, SubmitButton} from '../../components';
import type {ScreenProps} from '../../types/navigation';
import {DateField, SiteField} from './components/ScheduleFields';
import {SlotChoices} from './components/SlotChoices';
import {SubjectChoices} from './components/SubjectChoices';
import {useBookExam} from './useBookExam';
import {useExamSelection, type ExamChoices} from './useExamSelection';

export function ExamBookingScreen({
  navigation,
}: ScreenProps<'ExamBooking'>): ReactNode {
  const {t} = useTranslation();
  const {choices, setChoices, sites, dates, slots, slot} = useExamSelection();
  const booking = useBookExam(
    () => navigation.isFocused() && navigation.popTo('Exams'),
  );
  const {subject, siteId, date} = choices;

  function changeChoices(nextChoices: ExamChoices): void {
    booking.clearError();
    setChoices(nextChoices);
  }

  return (
    <ResourceScreen
      resource={sites}
      renderFooter={({region}) => (
        <SubmitButton
          label={t('exams.confirm')}
          gate={{needsVerification: true, feature: 'exams', region}}
          submission={booking}
          isDisabled={!slot}
          onPress={() => slot && booking.confirmAndBook(slot)}
        />
      )}>
      {siteList => (
        <Column gap="lg">
          <SubjectChoices
            region={siteList.region}
            value={subject}
            onChange={value => changeChoices({subject: value})}
          />
          {subject !== undefined && (
            <SiteField
              siteList={siteList}
              subject={subject}
              value={siteId}
              onChange={value => changeChoices({subject, siteId: value})}
            />
          )}
          {siteId !== undefined && (
            <DateField
              dates={dates}
              value={date}
              onChange={value => changeChoices({subject, siteId, date: value})}
            />
          )}
          {date !== undefined && (
            <SlotChoices
              slots={slots}
              selectedSlot={slot}
              onChange={slotId => changeChoices({...choices, slotId})}
            />
          )}
        </Column>
      )}
    </ResourceScreen>
  );
}
