import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EXAM_SUBJECTS,
  isBookingActive,
  type ExamSubject,
} from '@lutong/contract';
import {examsApi} from '../../../api/exams';
import {
  ChoiceCard,
  Column,
  PageHeading,
  SelectField,
  type IconName,
} from '../../../components';
import {useRegions} from '../../../hooks/useRegions';
import {usePagedResource} from '../../../hooks/useResource';
import {useServerTime} from '../../../hooks/useServerTime';

const SUBJECT_ICONS: Record<ExamSubject, IconName> = {
  1: 'book-open-outline',
  2: 'traffic-cone',
  3: 'steering',
  4: 'shield-check-outline',
};

interface SubjectChoicesProps {
  region: string;
  value: ExamSubject | undefined;
  onChange(subject: ExamSubject | undefined): void;
}

/** Collapses to a field once a subject is chosen. */
export function SubjectChoices({
  region,
  value,
  onChange,
}: SubjectChoicesProps): ReactNode {
  const {t} = useTranslation();
  const {formatRegion} = useRegions();
  const nowMs = useServerTime();
  const bookings = usePagedResource(examsApi.listExamBookings, {query: {}});
  const bookedSubjects = (bookings.data ?? [])
    .filter(booking => isBookingActive(booking, nowMs))
    .map(booking => booking.subject);

  if (value !== undefined) {
    return (
      <SelectField
        label={t('exams.subject')}
        value={t(`exams.subjects.${value}`)}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <PageHeading
        title={t('exams.chooseSubject')}
        hint={t('exams.regionHint', {region: formatRegion(region)})}
      />
      <Column role="radiogroup" aria-label={t('exams.subject')}>
        {EXAM_SUBJECTS.map(subject => {
          const isBooked = bookedSubjects.includes(subject);
          return (
            <ChoiceCard
              key={subject}
              icon={SUBJECT_ICONS[subject]}
              label={t(`exams.subjects.${subject}`)}
              detail={t(
                isBooked
                  ? 'exams.alreadyBooked'
                  : `exams.subjectDetails.${subject}`,
              )}
              isSelected={false}
              isDisabled={isBooked}
              onPress={() => onChange(subject)}
            />
          );
        })}
      </Column>
    </>
  );
}
