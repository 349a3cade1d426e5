import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from './AppText';

export function StatusChip({
  label,
  tone,
}: {
  label: string;
  tone: Tone;
}): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={styles.container}>
      <View style={[styles.chip, {backgroundColor}]}>
        <AppText variant="chip" color={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, alignItems: 'flex-start'},
  chip: {
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
});
