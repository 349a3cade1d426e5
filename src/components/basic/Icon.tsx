import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ColorRole, Tone} from '../../theme/colors';
import {useColors} from '../../theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({name, color = 'muted', size = 22}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <MaterialDesignIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  name,
  tone = 'accent',
  size = 40,
}: IconDiscProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, borderRadius: size / 2, backgroundColor},
      ]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
