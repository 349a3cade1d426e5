import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DEFERRAL_REASONS, deferralReasonSchema} from '@lutong/contract';
import {
  ChoiceCard,
  Column,
  FieldError,
  FormTextField,
} from '../../../../components';
import {formatFieldError} from '../../../../i18n/format';
import {useDraftAutosave, type DraftEditor} from '../../useDeferralDraft';
import {StepButtons, StepScreen} from './StepScreen';

const REASON_ICONS = {
  abroad: 'airplane',
  illness: 'hospital-box-outline',
  other: 'text-box-outline',
} as const;

export function ReasonStep({draft, updateDraft}: DraftEditor): ReactNode {
  const {t} = useTranslation();
  const {control, subscribe, handleSubmit} = useForm({
    resolver: zodResolver(deferralReasonSchema),
    mode: 'onTouched',
    defaultValues: {reason: draft.reason, note: draft.note},
  });
  const {field, fieldState} = useController({
    control,
    name: 'reason',
    rules: {deps: 'note'},
  });
  useDraftAutosave(subscribe, updateDraft);

  return (
    <StepScreen
      step="reason"
      draft={draft}
      footer={
        <StepButtons
          onPrevious={() => updateDraft({step: 'type'})}
          onContinue={handleSubmit(() => updateDraft({step: 'proof'}))}
        />
      }>
      <Column role="radiogroup" aria-label={t('deferralRequest.steps.reason')}>
        <FieldError message={formatFieldError(fieldState.error)} />
        {DEFERRAL_REASONS.map(reason => (
          <ChoiceCard
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`applicationReasons.${reason}`)}
            detail={t(`deferralRequest.proofSummary.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="note"
        label={t(
          field.value === 'other'
            ? 'deferralRequest.requiredNote'
            : 'deferralRequest.optionalNote',
        )}
        autoCorrect
        multiline
      />
    </StepScreen>
  );
}
