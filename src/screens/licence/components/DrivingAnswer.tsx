import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countDaysUntil,
  getBeijingDate,
  getDrivingVerdict,
  type Licence,
} from '@lutong/contract';
import {AppText, FindOfficeButton, Notice, Section} from '../../../components';
import {useToday} from '../../../hooks/useServerTime';
import {formatDate} from '../../../i18n/format';

const ANSWER_TONES = {
  yes: 'success',
  uncertain: 'warning',
  no: 'danger',
} as const;

export function DrivingAnswer({licence}: {licence: Licence}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {answer, reason} = getDrivingVerdict(licence, today);
  const recordDate = getBeijingDate(licence.asOf);
  const ageInDays = countDaysUntil(today, recordDate);
  const [nextDeferredDate] = licence.deferrals
    .map(({deferredUntil}) => deferredUntil)
    .sort();

  return (
    <Section title={t('licence.mayIDrive')}>
      <Notice
        tone={ANSWER_TONES[answer]}
        title={t(`licence.answer.${answer}`)}
        detail={t(`licence.reason.${reason}`)}>
        <AppText variant="caption">
          {ageInDays > 0
            ? t('licence.recordAge', {
                date: formatDate(recordDate),
                count: ageInDays,
              })
            : t('licence.recordedToday')}
        </AppText>
        {answer !== 'yes' && (
          <FindOfficeButton
            business="licence"
            region={licence.issueRegion}
            dueDate={nextDeferredDate}
          />
        )}
      </Notice>
    </Section>
  );
}
