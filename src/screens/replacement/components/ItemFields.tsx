import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  getTargetType,
  REPLACEMENT_KINDS,
  type Home,
  type ReplacementKind,
} from '@lutong/contract';
import {ChoiceCard, Column, FieldFrame} from '../../../components';
import {formatFieldError} from '../../../i18n/format';
import {listTargets, type ReplacementForm} from '../replacementForm';
import {FormPickerField} from './FormPickerField';

export function ItemFields({
  form,
  home,
}: {
  form: ReplacementForm;
  home: Home;
}): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState, formState} = useController({
    control: form.control,
    name: 'kind',
  });
  const vehicles = field.value
    ? listTargets(home, field.value).flatMap(({vehicle}) => vehicle ?? [])
    : [];

  /** Another record may be in another region, which has other offices. */
  function changeTarget(targetId: string): void {
    form.setValue('targetId', targetId, {
      shouldValidate: formState.isSubmitted,
    });
    form.setValue('pickupOfficeId', '');
  }

  function chooseKind(kind: ReplacementKind): void {
    const targets = listTargets(home, kind);
    field.onChange(kind);
    if (!targets.some(({id}) => id === form.getValues('targetId'))) {
      const [onlyTarget] = targets.length === 1 ? targets : [];
      changeTarget(onlyTarget?.id ?? '');
    }
  }

  return (
    <>
      <FieldFrame
        label={t('replacement.item')}
        error={formatFieldError(fieldState.error)}>
        <Column role="radiogroup" aria-label={t('replacement.item')} gap="sm">
          {REPLACEMENT_KINDS.map(kind => {
            const isDisabled = listTargets(home, kind).length === 0;
            return (
              <ChoiceCard
                key={kind}
                label={t(`replacement.items.${kind}`)}
                detail={
                  isDisabled
                    ? t(`replacement.noTarget.${getTargetType(kind)}`)
                    : undefined
                }
                isSelected={field.value === kind}
                isDisabled={isDisabled}
                onPress={() => chooseKind(kind)}
              />
            );
          })}
        </Column>
      </FieldFrame>
      {vehicles.length > 0 && (
        <FormPickerField
          form={form}
          name="targetId"
          label={t('replacement.vehicle')}
          options={vehicles.map(({id, plateNumber, model}) => ({
            value: id,
            label: formatPlateNumber(plateNumber),
            detail: model,
          }))}
          onSelect={changeTarget}
        />
      )}
    </>
  );
}
