import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, IconButton, Row} from '../components';
import {COMPACT_FONT_SCALE_LIMIT, SPACE} from '../theme/metrics';
import {useColors} from '../theme/themes';

interface ScreenHeaderProps {
  title: string | undefined;
  onBack?(): void;
}

export function ScreenHeader({title, onBack}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + SPACE.md;
  return (
    <Row style={[styles.header, {paddingTop, backgroundColor: colors.page}]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {title ? (
        <AppText
          variant={onBack ? 'header' : 'headline'}
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {title}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm},
});
