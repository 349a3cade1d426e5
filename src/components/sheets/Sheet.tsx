import {useEffect, useRef, type ReactNode} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useModalOverlay} from '../../hooks/useModalOverlay';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {IconButton} from '../basic/IconButton';
import {Column, Row} from '../basic/Layout';

// The library's default parts announce themselves in English, as sliders.
const NOT_ACCESSIBLE = {
  accessible: false,
  accessibilityRole: 'none',
  accessibilityLabel: '',
} as const;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NOT_ACCESSIBLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={[style, styles.background, {backgroundColor: useColors().card}]}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View style={[styles.handle, {backgroundColor: useColors().border}]} />
  );
}

export interface SheetProps {
  title: string;
  /** The parent unmounts the sheet in response. */
  onClose(): void;
  /** Rendered outside the navigator, so they cannot call `useNavigation`. */
  children: ReactNode;
}

/** Opens when mounted and closes when unmounted. */
export function Sheet({title, onClose, children}: SheetProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useModalOverlay(title);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // The library leaves a sheet open if it unmounts before its first animation.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onClose]);

  return (
    <BottomSheetModal
      {...NOT_ACCESSIBLE}
      ref={modalRef}
      // After an unmount, the late callback would close the parent's next sheet.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + SPACE.xxl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, {paddingBottom: SPACE.xl + insets.bottom}]}>
          <Row isSpread isWrapping={false}>
            <AppText variant="sheetTitle" role="heading">
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.sm,
    borderRadius: 2,
  },
  content: {paddingHorizontal: SPACE.lg},
});
