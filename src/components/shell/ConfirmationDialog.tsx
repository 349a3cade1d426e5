import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Modal, Portal} from 'react-native-paper';
import type {Confirmation} from '../../context/dialog';
import {useModalOverlay} from '../../hooks/useModalOverlay';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Button} from '../basic/Button';
import {Column} from '../basic/Layout';

const MAX_HEIGHT_FRACTION = 0.8;

interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onClose(isConfirmed: boolean): void;
}

export function ConfirmationDialog({
  confirmation: {title, message, confirmLabel, cancelLabel, isDestructive},
  onClose,
}: ConfirmationDialogProps): ReactNode {
  const {t} = useTranslation();
  const backgroundColor = useColors().card;
  // Not a percentage: on iOS, Paper nests the content in a view without a height.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  useModalOverlay(title);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onClose(false)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, {backgroundColor, maxHeight}]}>
        <ScrollView bounces={false}>
          <Column role="alertdialog" aria-label={title} style={styles.content}>
            <AppText variant="sheetTitle" role="heading">
              {title}
            </AppText>
            <AppText color="muted" style={styles.message}>
              {message}
            </AppText>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onClose(false)}
            />
          </Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {margin: SPACE.xl, borderRadius: RADIUS.sheet},
  content: {padding: SPACE.xl},
  message: {marginBottom: SPACE.sm},
});
