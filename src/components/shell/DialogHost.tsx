import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Modal, Portal} from 'react-native-paper';
import {
  ConfirmationContext,
  type AskConfirmation,
  type Confirmation,
} from '../../context/dialog';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useStoreSelector} from '../../hooks/useStore';
import {RADIUS, SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {Button} from '../basic/Button';
import {Column} from '../basic/Layout';

interface OpenDialog extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export function DialogHost({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const token = useStoreSelector(state => state.runtime.token);
  const [dialog, setDialog] = useState<OpenDialog>();
  const askConfirmation = useCallback<AskConfirmation>(confirmation => {
    Keyboard.dismiss();
    return new Promise(resolve => setDialog({...confirmation, resolve}));
  }, []);
  useAnnouncement(dialog?.title);
  // A dialog can name the user's records, so it ends with the session.
  useEffect(() => setDialog(undefined), [token]);

  function closeDialog(isConfirmed: boolean): void {
    setDialog(undefined);
    dialog?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      {children}
      {dialog && (
        <Portal>
          <Modal
            visible
            onDismiss={() => closeDialog(false)}
            overlayAccessibilityLabel={t('common.close')}
            contentContainerStyle={[
              styles.dialog,
              {backgroundColor: colors.card},
            ]}>
            <ScrollView bounces={false}>
              <Column
                role="alertdialog"
                aria-label={dialog.title}
                style={styles.content}>
                <AppText variant="sheetTitle" role="heading">
                  {dialog.title}
                </AppText>
                <AppText color="muted" style={styles.message}>
                  {dialog.message}
                </AppText>
                <Button
                  variant={dialog.isDestructive ? 'danger' : 'primary'}
                  label={dialog.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  variant="secondary"
                  label={dialog.cancelLabel ?? t('common.cancel')}
                  onPress={() => closeDialog(false)}
                />
              </Column>
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  dialog: {margin: SPACE.xl, maxHeight: '85%', borderRadius: RADIUS.sheet},
  content: {padding: SPACE.xl},
  message: {marginBottom: SPACE.sm},
});
