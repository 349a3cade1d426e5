import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'react-native-paper';

const MAX_SHOWN_COUNT = 99;
const BADGE_SIZE = 20;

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
          <Badge
            size={BADGE_SIZE}
            allowFontScaling={false}
            style={styles.badge}>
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
  // Paper divides the line height by the font scale, even when scaling is off.
  badge: {alignSelf: 'center', fontSize: 12, lineHeight: BADGE_SIZE},
});
