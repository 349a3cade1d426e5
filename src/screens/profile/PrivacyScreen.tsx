import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, Screen} from '../../components';
import type {ScreenProps} from '../../types/navigation';

const TOPICS = ['collected', 'purpose', 'location', 'deletion'] as const;

export function PrivacyScreen({navigation}: ScreenProps<'Privacy'>): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      {TOPICS.map(topic => (
        <Column key={topic} gap="sm">
          <AppText variant="title" role="heading">
            {t(`privacy.${topic}.title`)}
          </AppText>
          <AppText color="muted">{t(`privacy.${topic}.text`)}</AppText>
        </Column>
      ))}
      <Button
        variant="secondary"
        label={t('common.goBack')}
        onPress={navigation.goBack}
      />
    </Screen>
  );
}
