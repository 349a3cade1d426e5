import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExamDate, ExamSiteList, ExamSubject, Page} from '@lutong/contract';
import {
  FindOfficeButton,
  Notice,
  PickerField,
  ResourcePlaceholder,
  type PickerOption,
} from '../../../components';
import type {Resource} from '../../../hooks/useResource';
import {formatExamDate, formatSeatsLeft} from '../examFormat';

interface ChoiceProps {
  value: string | undefined;
  onChange(value: string): void;
}

interface ScheduleFieldProps extends ChoiceProps {
  label: string;
  options: PickerOption<string>[];
  /** The next step when there are no options. */
  emptyAction?: ReactNode;
}

function ScheduleField({
  label,
  options,
  emptyAction,
  value,
  onChange,
}: ScheduleFieldProps): ReactNode {
  const {t} = useTranslation();

  if (options.length === 0) {
    return (
      <Notice
        tone="muted"
        title={t('exams.noSlotsTitle')}
        detail={t('exams.noSlotsHint')}>
        {emptyAction}
      </Notice>
    );
  }
  return (
    <PickerField
      label={label}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function SiteField({
  siteList,
  subject,
  ...choiceProps
}: ChoiceProps & {siteList: ExamSiteList; subject: ExamSubject}): ReactNode {
  const {t} = useTranslation();
  const options = siteList.items
    .filter(site => site.subjects.includes(subject))
    .map(site => ({value: site.id, label: site.name, detail: site.address}));
  return (
    <ScheduleField
      {...choiceProps}
      label={t('exams.site')}
      options={options}
      emptyAction={
        <FindOfficeButton business="exams" region={siteList.region} />
      }
    />
  );
}

export function DateField({
  dates,
  ...choiceProps
}: ChoiceProps & {dates: Resource<Page<ExamDate>>}): ReactNode {
  const {t} = useTranslation();
  if (!dates.data) {
    return <ResourcePlaceholder resource={dates} />;
  }
  const options = dates.data.items.map(({date, seatsLeft}) => ({
    value: date,
    label: formatExamDate(date),
    detail: formatSeatsLeft(seatsLeft),
  }));
  return (
    <ScheduleField {...choiceProps} label={t('exams.date')} options={options} />
  );
}
