import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStoreSelector} from '../hooks/useStore';
import {useColors} from '../theme/themes';

/** Keeps every screen clear of the keyboard and, in landscape, the system bars. */
export function NavigatorFrame({children}: {children: ReactNode}): ReactNode {
  const backgroundColor = useColors().page;
  const {left: paddingLeft, right: paddingRight} = useSafeAreaInsets();
  const hasOverlay = useStoreSelector(state => state.runtime.overlayCount > 0);

  return (
    // At the root, the view starts at the top of the window and needs no offset.
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityElementsHidden={hasOverlay}
      importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
      // Otherwise those two props would reparent the native views at each change.
      collapsable={false}
      style={[styles.frame, {backgroundColor, paddingLeft, paddingRight}]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
