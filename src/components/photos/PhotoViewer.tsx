import type {ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Modal, Portal} from 'react-native-paper';
import {useModalOverlay} from '../../hooks/useModalOverlay';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {IconButton} from '../basic/IconButton';
import {Row} from '../basic/Layout';
import {ZoomablePhoto} from './ZoomablePhoto';

interface PhotoViewerProps {
  title: string;
  uri: string;
  onClose(): void;
}

export function PhotoViewer({
  title,
  uri,
  onClose,
}: PhotoViewerProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  useModalOverlay(title);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.back')}
        contentContainerStyle={[
          styles.fill,
          {backgroundColor: colors.heroEnd},
        ]}>
        <StatusBar barStyle="light-content" />
        <Row isSpread isWrapping={false} style={styles.header}>
          <AppText variant="header" color="onHero" role="heading">
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>

        <ZoomablePhoto title={title} uri={uri} />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // On iOS, Paper's modal passes a height on to its content, but not `flex`.
  fill: {height: '100%'},
  header: {padding: SPACE.lg},
});
