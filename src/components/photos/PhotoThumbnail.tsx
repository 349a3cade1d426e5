import {useState, type ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {RADIUS} from '../../theme/metrics';
import {Touchable} from '../basic/Touchable';
import {PhotoViewer} from './PhotoViewer';

interface PhotoThumbnailProps {
  title: string;
  uri: string;
  /** Replaces `uri` in the full view once it has loaded. */
  fullUri?: string;
  size: number;
  onOpen?(): void;
}

/** A square preview that opens the full view. */
export function PhotoThumbnail({
  title,
  uri,
  fullUri = uri,
  size,
  onOpen,
}: PhotoThumbnailProps): ReactNode {
  const {t} = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openViewer(): void {
    setIsViewerOpen(true);
    onOpen?.();
  }

  return (
    <>
      <Touchable
        aria-label={t('photos.view', {name: title})}
        onPress={openViewer}
        style={styles.frame}>
        <Image source={{uri}} style={{width: size, height: size}} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          title={title}
          uri={fullUri}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', borderRadius: RADIUS.field, overflow: 'hidden'},
});
