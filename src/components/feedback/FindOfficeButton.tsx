import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {OfficeVisitPurpose} from '../../types/navigation';
import {Button} from '../basic/Button';

export function FindOfficeButton(purpose: OfficeVisitPurpose): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="inline"
      label={t('common.findOffice')}
      onPress={() => navigation.navigate('Locations', purpose)}
    />
  );
}
