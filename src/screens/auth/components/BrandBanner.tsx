import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  HeroCard,
  Icon,
  Logo,
  Row,
} from '../../../components';
import {useStoreDispatch} from '../../../hooks/useStore';
import {preferencesChanged} from '../../../store/preferences';
import {COMPACT_FONT_SCALE_LIMIT} from '../../../theme/metrics';

const SERVICE_ICONS = [
  'car-outline',
  'card-account-details-outline',
  'calendar-clock-outline',
  'map-marker-outline',
] as const;

export function BrandBanner(): ReactNode {
  const {t, i18n} = useTranslation();
  const dispatch = useStoreDispatch();
  const otherLanguage = i18n.language === 'zh' ? 'en' : 'zh';
  return (
    <Column gap="lg">
      <Row isSpread>
        <Row>
          <Logo size={44} />
          <AppText variant="sheetTitle">{t('common.appName')}</AppText>
        </Row>
        <Button
          variant="link"
          icon="translate"
          label={t('signIn.otherLanguage')}
          onPress={() =>
            dispatch(preferencesChanged({language: otherLanguage}))
          }
        />
      </Row>
      <HeroCard>
        <Row gap="lg">
          {SERVICE_ICONS.map(name => (
            <Icon key={name} name={name} color="onHeroMuted" size={26} />
          ))}
        </Row>
        <AppText
          variant="sheetTitle"
          color="onHero"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {t('signIn.tagline')}
        </AppText>
      </HeroCard>
    </Column>
  );
}
