import {useState, type ReactNode} from 'react';
import {Platform} from 'react-native';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  createRequestedDateSchema,
  listDeferralShortcuts,
  type DeferralWindow,
} from '@lutong/contract';
import {AppText, Button, Column, TextField} from '../../../../components';
import {useToday} from '../../../../hooks/useServerTime';
import {formatDateError, formatRange} from '../../optionText';
import {useDraftAutosave, type DraftEditor} from '../../useDeferralDraft';
import {DateSheet} from '../calendar/DateSheet';
import {DateShortcuts} from '../calendar/DateShortcuts';
import {DateChangeCard} from './DateChangeCard';
import {StepButtons, StepScreen} from './StepScreen';

// Each platform's smallest keypad with both digits and a hyphen.
const DATE_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export function DateStep({
  draft,
  updateDraft,
  deferralWindow,
}: DraftEditor & {deferralWindow: DeferralWindow}): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {dueDate, range} = deferralWindow;
  const dateSchema = createRequestedDateSchema(range);
  const {control, subscribe, handleSubmit} = useForm({
    resolver: zodResolver(z.object({requestedDate: dateSchema})),
    mode: 'onTouched',
    defaultValues: {requestedDate: draft.requestedDate},
  });
  const {field, fieldState} = useController({control, name: 'requestedDate'});
  useDraftAutosave(subscribe, updateDraft);

  const requestedDate = dateSchema.safeParse(field.value).data;
  const choices = {
    value: requestedDate,
    onSelect: field.onChange,
    shortcuts: listDeferralShortcuts(deferralWindow, today).map(
      ({name, date}) => ({label: t(`calendar.shortcuts.${name}`), date}),
    ),
  };

  return (
    <StepScreen
      step="date"
      draft={draft}
      footer={
        <StepButtons
          onPrevious={() => updateDraft({step: 'proof'})}
          onContinue={handleSubmit(() => updateDraft({step: 'review'}))}
        />
      }>
      <Column>
        <AppText>{t('deferralRequest.dateHint', formatRange(range))}</AppText>
        <DateShortcuts {...choices} />
      </Column>
      <Column>
        <TextField
          ref={field.ref}
          label={t('deferralRequest.newDate')}
          placeholder={t('deferralRequest.datePlaceholder')}
          keyboardType={DATE_KEYBOARD}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={() => field.value && field.onBlur()}
          isValid={requestedDate !== undefined}
          error={
            fieldState.error &&
            formatDateError(fieldState.error.message, range, t)
          }
        />
        <Button
          variant="secondary"
          icon="calendar-month-outline"
          label={t('deferralRequest.openCalendar')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {requestedDate !== undefined && (
        <DateChangeCard dueDate={dueDate} requestedDate={requestedDate} />
      )}
      {isSheetOpen && (
        <DateSheet
          {...choices}
          title={t('deferralRequest.newDate')}
          range={range}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StepScreen>
  );
}
