import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Card} from '../basic/Card';
import {IconDisc} from '../basic/Icon';

/** The dashed button that stands where a photo will go. */
export function PhotoWell({onPress}: {onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Card onPress={onPress} style={[styles.well, {borderColor: colors.accent}]}>
      <IconDisc name="camera-plus-outline" size={56} />
      <AppText variant="label" color="accent">
        {t('photos.add')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    paddingVertical: SPACE.xl,
    borderStyle: 'dashed',
    borderWidth: 1.5,
  },
});
