import {useState, type ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {registrationSchema} from '@lutong/contract';
import {accountApi} from '../../../api/account';
import {
  Button,
  CheckboxRow,
  Column,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  RegionSheet,
  Row,
  Screen,
  SelectField,
  StepHeading,
  SubmitButton,
} from '../../../components';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useRegions} from '../../../hooks/useRegions';
import {useSignOut} from '../../../hooks/useSignOut';
import {useStoreSelector} from '../../../hooks/useStore';
import {useSubmission} from '../../../hooks/useSubmission';
import {formatFieldError, formatPhoneNumber} from '../../../i18n/format';

const formSchema = registrationSchema.extend({
  hasConsented: z.boolean().refine(Boolean, 'consent_required'),
});

export function IdentityStep({onSaved}: {onSaved(): void}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();
  const {formatRegion} = useRegions();
  const {phone, user} = useStoreSelector(state => state.session);
  const registration = useSubmission(accountApi.registerAccount);
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: {
      name: user?.name ?? '',
      idNumber: '',
      phone: phone ?? '',
      homeRegion: user?.homeRegion ?? '',
      hasConsented: false,
    },
  });
  const region = useController({control, name: 'homeRegion'}).field;
  const consent = useController({control, name: 'hasConsented'}).field;
  useDiscardGuard(formState.isDirty);

  const saveIdentity = handleSubmit(async values => {
    const {data} = await registration.submit({
      body: registrationSchema.parse(values),
    });
    if (data) {
      onSaved();
    }
  });

  return (
    <Screen
      footer={
        <SubmitButton
          label={t('common.continue')}
          submission={registration}
          onPress={saveIdentity}
        />
      }>
      <StepHeading
        stepNumber={1}
        stepCount={2}
        title={t('register.detailsTitle')}
        hint={t('register.detailsHint')}
      />
      {user?.verification === 'rejected' && (
        <Notice
          tone="warning"
          title={t('verification.rejectedTitle')}
          detail={user.rejectReason}
        />
      )}
      <Column gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('register.name')}
          autoComplete="name"
        />
        <FormTextField
          control={control}
          name="idNumber"
          label={t('register.idNumber')}
          autoCapitalize="characters"
          autoComplete="off"
        />
        <SelectField
          label={t('register.homeRegion')}
          value={formatRegion(region.value)}
          error={formatFieldError(formState.errors.homeRegion)}
          onPress={() => setIsRegionSheetOpen(true)}
        />
        <CheckboxRow
          label={t('register.consent')}
          isChecked={consent.value}
          error={formatFieldError(formState.errors.hasConsented)}
          onChange={consent.onChange}
        />
        <ListGroup>
          <ListRow
            icon="cellphone-check"
            tone="success"
            label={t('register.confirmedPhone')}
            value={formatPhoneNumber(phone ?? '')}
          />
        </ListGroup>
        <Row isSpread>
          <Button
            variant="link"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Button
            variant="link"
            label={t('register.useAnotherNumber')}
            onPress={signOut}
          />
        </Row>
      </Column>
      {isRegionSheetOpen && (
        <RegionSheet
          title={t('register.homeRegion')}
          value={region.value}
          onSelect={region.onChange}
          onClose={() => setIsRegionSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
