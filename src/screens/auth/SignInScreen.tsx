import type {ReactNode} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {codeRequestSchema} from '@lutong/contract';
import {accountApi} from '../../api/account';
import {
  Button,
  Column,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  PageHeading,
  Screen,
  StatusBarSpacer,
  SubmitButton,
} from '../../components';
import {useStoreSelector} from '../../hooks/useStore';
import {useSubmission} from '../../hooks/useSubmission';
import type {ScreenProps} from '../../types/navigation';
import {BrandBanner} from './components/BrandBanner';

export function SignInScreen({navigation}: ScreenProps<'Welcome'>): ReactNode {
  const {t} = useTranslation();
  const hasSessionExpired = useStoreSelector(
    state => state.runtime.hasSessionExpired,
  );
  const codeRequest = useSubmission(accountApi.requestCode);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(codeRequestSchema),
    mode: 'onTouched',
    defaultValues: {phone: ''},
  });

  const requestCode = handleSubmit(async body => {
    const {data, error} = await codeRequest.submit({body});
    // A refusal with `resendAt` means that a code sent moments ago still works.
    const resendAt = data?.resendAt ?? error?.details?.resendAt;
    if (resendAt) {
      codeRequest.clearError();
      navigation.navigate('Code', {phone: body.phone, resendAt});
    }
  });

  return (
    <>
      <StatusBarSpacer />
      <Screen>
        <BrandBanner />
        {hasSessionExpired && (
          <Notice tone="warning" title={t('refusals.session_expired')} />
        )}
        <Column gap="lg">
          <PageHeading title={t('signIn.title')} hint={t('signIn.hint')} />
          <FormTextField
            control={control}
            name="phone"
            label={t('signIn.phone')}
            prefix="+86"
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={() => requestCode()}
          />
          <SubmitButton
            label={t('signIn.sendCode')}
            submission={codeRequest}
            onPress={requestCode}
          />
        </Column>
        <Column gap="sm">
          <ListGroup>
            <ListRow
              icon="map-marker-outline"
              label={t('common.findOffice')}
              detail={t('signIn.noSignInNeeded')}
              onPress={() => navigation.navigate('Locations')}
            />
          </ListGroup>
          <Button
            variant="link"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Column>
      </Screen>
    </>
  );
}
