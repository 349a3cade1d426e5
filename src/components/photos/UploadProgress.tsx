import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useColors} from '../../theme/themes';

export function UploadProgress({fraction}: {fraction: number}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.border}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.accent},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({bar: {height: 6, borderRadius: 3}});
