import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ShowToastContext, type ShowToast} from '../../context/toast';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {CONTROL_HEIGHT, RADIUS, SPACE} from '../../theme/metrics';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a footer's button. */
const BOTTOM_OFFSET = CONTROL_HEIGHT + SPACE.xl;

export function ToastHost({children}: {children: ReactNode}): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState({id: 0, message: '', isVisible: false});
  const showToast = useCallback<ShowToast>(
    message => setToast(({id}) => ({id: id + 1, message, isVisible: true})),
    [],
  );
  useAnnouncement(toast.isVisible ? toast.message : undefined);

  return (
    <ShowToastContext value={showToast}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <Snackbar
          key={toast.id}
          visible={toast.isVisible}
          duration={TOAST_DURATION_MS}
          onDismiss={() =>
            setToast(current => ({...current, isVisible: false}))
          }
          wrapperStyle={{paddingBottom: insets.bottom + BOTTOM_OFFSET}}
          pointerEvents="none"
          style={styles.toast}>
          {toast.message}
        </Snackbar>
      </View>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
  toast: {borderRadius: RADIUS.field, marginHorizontal: SPACE.lg},
});
