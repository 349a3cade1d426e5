import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'react-native-paper';

const MAX_SHOWN_COUNT = 99;

/** Puts `count` on the corner of `children`, whose own label must state it. */
export function CountBadge({
  count,
  children,
}: {
  count: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      {children}
      {count > 0 && (
        <View style={styles.corner} aria-hidden>
          <Badge size={20} allowFontScaling={false} style={styles.badge}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: -5,
    right: -20,
    width: 40,
    pointerEvents: 'none',
  },
  badge: {alignSelf: 'center', fontSize: 12},
});
