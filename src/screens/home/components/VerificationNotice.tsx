import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {User} from '@lutong/contract';
import {Button, Notice} from '../../../components';

interface VerificationNoticeProps {
  user: User;
  onCheckAgain(): void;
}

export function VerificationNotice({
  user,
  onCheckAgain,
}: VerificationNoticeProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openCorrection = (): void => navigation.navigate('Register');

  if (user.verification === 'verified') {
    return null;
  }
  if (user.verification === 'rejected') {
    return (
      <Notice
        tone="danger"
        title={t('verification.rejectedTitle')}
        detail={user.rejectReason}>
        <Button
          variant="inline"
          label={t('verification.correct')}
          onPress={openCorrection}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      title={t('verification.pendingTitle')}
      detail={t('refusalHints.not_verified')}>
      <Button
        variant="inline"
        label={t('verification.checkAgain')}
        onPress={onCheckAgain}
      />
      <Button
        variant="inline"
        label={t('register.editDetails')}
        onPress={openCorrection}
      />
    </Notice>
  );
}
