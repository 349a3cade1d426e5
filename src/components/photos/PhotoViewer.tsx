import type {ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Modal, Portal} from 'react-native-paper';
import {SPACE} from '../../theme/metrics';
import {useColors} from '../../theme/themes';
import {AppText} from '../basic/AppText';
import {IconButton} from '../basic/IconButton';
import {Row} from '../basic/Layout';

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
        <Row isSpread style={styles.header}>
          <AppText variant="header" color="onHero" role="heading">
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>

        <Image
          source={{uri}}
          resizeMode="contain"
          accessible
          aria-label={title}
          style={styles.fill}
        />
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {padding: SPACE.lg},
});
