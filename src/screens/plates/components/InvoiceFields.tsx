import type {ReactNode} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {InvoiceLookup} from '@lutong/contract';
import {
  Column,
  DocumentGuide,
  FormTextField,
  PageHeading,
} from '../../../components';

export function InvoiceFields({
  form,
}: {
  form: UseFormReturn<InvoiceLookup>;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Column gap="lg">
      <PageHeading title={t('plates.formTitle')} hint={t('plates.formHint')} />
      <FormTextField
        control={form.control}
        name="invoiceNumber"
        label={t('plates.invoiceNumber')}
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="vin"
        label={t('plates.vin')}
        autoCapitalize="characters"
        keyboardType="ascii-capable"
      />
      <DocumentGuide
        documentTitle="机动车销售统一发票"
        fieldLabel="发票号码"
        highlightedText="12345678"
        lineIndex={1}
        caption={t('plates.invoiceGuide')}
      />
    </Column>
  );
}
