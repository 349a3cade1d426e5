import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {officesApi} from '../../../api/offices';
import {
  Column,
  FieldFrame,
  FormTextField,
  Notice,
  ResourcePlaceholder,
  SegmentedControl,
} from '../../../components';
import {useResource} from '../../../hooks/useResource';
import {HANDOVER_METHODS, type ReplacementForm} from '../replacementForm';
import {FormPickerField} from './FormPickerField';

function OfficeField({
  form,
  region,
}: {
  form: ReplacementForm;
  region: string;
}): ReactNode {
  const {t} = useTranslation();
  const resource = useResource(officesApi.listLocations, {
    query: {region, business: 'replacements'},
  });
  const offices = resource.data?.items;
  if (!offices) {
    return <ResourcePlaceholder resource={resource} />;
  }
  if (offices.length === 0) {
    return <Notice tone="warning" title={t('replacement.noOffice')} />;
  }
  return (
    <FormPickerField
      form={form}
      name="pickupOfficeId"
      label={t('replacement.office')}
      options={offices.map(({id, name, address}) => ({
        value: id,
        label: name,
        detail: address,
      }))}
    />
  );
}

interface HandoverFieldsProps {
  form: ReplacementForm;
  /** The region of the chosen record. */
  region: string | undefined;
}

export function HandoverFields({form, region}: HandoverFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'method'});
  const officeField = region ? (
    <OfficeField form={form} region={region} />
  ) : (
    <Notice tone="muted" title={t('replacement.chooseItemFirst')} />
  );

  return (
    <Column gap="lg">
      <FieldFrame label={t('replacement.method')}>
        <SegmentedControl
          label={t('replacement.method')}
          options={HANDOVER_METHODS.map(value => ({
            value,
            label: t(`replacement.methods.${value}`),
          }))}
          value={field.value}
          onChange={method => {
            field.onChange(method);
            form.clearErrors(['deliveryAddress', 'pickupOfficeId']);
          }}
        />
      </FieldFrame>
      {field.value === 'pickup' ? (
        officeField
      ) : (
        <FormTextField
          control={form.control}
          name="deliveryAddress"
          label={t('replacement.address')}
          placeholder={t('replacement.addressPlaceholder')}
          autoComplete="street-address"
          multiline
        />
      )}
    </Column>
  );
}
