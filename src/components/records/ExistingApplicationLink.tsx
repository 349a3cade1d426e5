import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ApiError} from '../../api/apiError';
import {Button} from '../basic/Button';

/** Opens the application that a refusal names, if it names one. */
export function ExistingApplicationLink({
  error,
}: {
  error: ApiError | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const applicationId = error?.details?.existingId;
  return applicationId ? (
    <Button
      variant="link"
      label={t('applications.viewExisting')}
      onPress={() => navigation.navigate('ApplicationDetail', {applicationId})}
    />
  ) : null;
}
