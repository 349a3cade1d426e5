import type {ReactNode} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  VerificationChip,
} from '../../components';
import {useDevice} from '../../context/device';
import {useSignOut} from '../../hooks/useSignOut';
import {useCurrentUser} from '../../hooks/useStore';
import {formatPhoneNumber} from '../../i18n/format';
import {HomeRegionRow} from './components/HomeRegionRow';
import {PreferenceSettings} from './components/PreferenceSettings';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {appVersion} = useDevice();
  const user = useCurrentUser();
  const signOut = useSignOut();
  if (!user) {
    return null;
  }

  return (
    <Screen>
      <Card>
        <Row>
          <Avatar name={user.name} />
          <Column gap="xs" isFlexible>
            <AppText variant="header">{user.name}</AppText>
            <VerificationChip verification={user.verification} />
          </Column>
        </Row>
      </Card>
      <Section title={t('profile.personalData')}>
        <ListGroup>
          <ListRow
            icon="cellphone"
            label={t('profile.phone')}
            value={formatPhoneNumber(user.phone)}
          />
          <ListRow
            icon="card-account-details-outline"
            label={t('register.idNumber')}
            value={user.idNumberMasked}
          />
          <HomeRegionRow homeRegion={user.homeRegion} />
          <ListRow
            icon="account-remove-outline"
            tone="danger"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      <PreferenceSettings />
      <Section title={t('profile.about')}>
        <ListGroup>
          <ListRow
            icon="shield-lock-outline"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="information-outline"
            label={t('profile.version')}
            value={appVersion}
          />
        </ListGroup>
      </Section>
      <Button
        variant="secondary"
        icon="logout"
        label={t('profile.signOut')}
        onPress={signOut}
      />
    </Screen>
  );
}
