import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/themes';
import {AppText} from './AppText';

export function Avatar({name}: {name: string}): ReactNode {
  const colors = useColors();
  const [initial] = Array.from(name);
  return (
    <View
      style={[styles.avatar, {backgroundColor: colors.primary}]}
      aria-hidden>
      <AppText variant="sheetTitle" color="onPrimary" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
