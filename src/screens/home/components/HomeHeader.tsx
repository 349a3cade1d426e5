import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {User} from '@lutong/contract';
import {
  AppText,
  Avatar,
  Column,
  CountBadge,
  IconButton,
  Row,
  VerificationChip,
} from '../../../components';

export function HomeHeader({
  user,
  unreadCount,
}: {
  user: User;
  unreadCount: number;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <Avatar name={user.name} />
      <Column gap="xs" isFlexible>
        <AppText variant="header" role="heading">
          {t('home.greeting', {name: user.name})}
        </AppText>
        <VerificationChip verification={user.verification} />
      </Column>
      <CountBadge count={unreadCount}>
        <IconButton
          icon="bell-outline"
          label={t('home.reminders', {count: unreadCount})}
          onPress={() => navigation.navigate('Tabs', {screen: 'Reminders'})}
        />
      </CountBadge>
    </Row>
  );
}
