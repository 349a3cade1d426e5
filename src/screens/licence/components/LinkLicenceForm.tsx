import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {licenceLinkSchema, type LicenceLink} from '@lutong/contract';
import {licenceApi} from '../../../api/licence';
import {
  CheckboxRow,
  Column,
  DocumentGuide,
  FormTextField,
  PageHeading,
  Screen,
  SubmitButton,
} from '../../../components';
import {useShowToast} from '../../../context/toast';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {extractFieldRefusal, useSubmission} from '../../../hooks/useSubmission';

const formSchema = z
  .object({isSameAsId: z.boolean(), number: z.string(), fileNumber: z.string()})
  .transform(({isSameAsId, number, fileNumber}): LicenceLink => ({
    number: isSameAsId ? undefined : number,
    fileNumber,
  }))
  .pipe(licenceLinkSchema);

export function LinkLicenceForm(): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const linking = useSubmission(licenceApi.linkLicence);
  const {fieldError, status} = extractFieldRefusal(
    linking,
    'file_number_incorrect',
  );
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: {isSameAsId: true, number: '', fileNumber: ''},
  });
  const isSameAsId = useController({control, name: 'isSameAsId'}).field;
  const {allowLeaving} = useDiscardGuard(formState.isDirty);

  const linkLicence = handleSubmit(async body => {
    const {data} = await linking.submit({body});
    if (data) {
      allowLeaving();
      showToast(t('licence.linked'));
    }
  });

  return (
    <Screen
      footer={
        <SubmitButton
          label={t('licence.link')}
          gate={{needsVerification: true, feature: 'licence'}}
          submission={status}
          onPress={linkLicence}
        />
      }>
      <PageHeading
        title={t('licence.linkTitle')}
        hint={t('licence.linkHint')}
      />
      <Column gap="lg">
        <CheckboxRow
          label={t('licence.sameAsId')}
          isChecked={isSameAsId.value}
          onChange={isSameAsId.onChange}
        />
        {!isSameAsId.value && (
          <FormTextField
            control={control}
            name="number"
            label={t('licence.number')}
            autoCapitalize="characters"
            autoComplete="off"
          />
        )}
        <FormTextField
          control={control}
          name="fileNumber"
          label={t('licence.fileNumber')}
          error={fieldError}
          onChange={linking.clearError}
          inputMode="numeric"
        />
        <DocumentGuide
          documentTitle="机动车驾驶证副页"
          fieldLabel="档案编号"
          highlightedText="123456789012"
          lineIndex={0}
          caption={t('licence.fileNumberGuide')}
        />
      </Column>
    </Screen>
  );
}
