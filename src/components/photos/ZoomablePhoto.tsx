import {useState, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {SPACE} from '../../theme/metrics';
import {IconButton} from '../basic/IconButton';
import {Row} from '../basic/Layout';
import {useZoom} from './useZoom';
import {MAX_ZOOM} from './zoomTransform';

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomablePhotoProps {
  title: string;
  uri: string;
}

/** Fills its parent, and zooms by pinch, double tap or button. */
export function ZoomablePhoto({title, uri}: ZoomablePhotoProps): ReactNode {
  const {t} = useTranslation();
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const {gesture, transform, zoomAtCenter} = useZoom(viewport);

  // Phones decode an image at its layout size, so it is laid out at the maximum
  // zoom and scaled down. Scaling up would blur small print.
  const layoutSize = {
    width: viewport.width * MAX_ZOOM,
    height: viewport.height * MAX_ZOOM,
  };
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {
      transform: [{translateX: x}, {translateY: y}, {scale: scale / MAX_ZOOM}],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={title}
          onLayout={({nativeEvent: {layout}}) =>
            setViewport({width: layout.width, height: layout.height})
          }
          style={styles.viewport}>
          <Animated.View style={[styles.content, layoutSize, zoomStyle]}>
            <Image
              source={{uri}}
              resizeMode="contain"
              resizeMethod="none"
              style={layoutSize}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('photos.zoomOut')}
          onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('photos.zoomIn')}
          onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: {position: 'absolute', pointerEvents: 'none'},
  buttons: {justifyContent: 'center', padding: SPACE.lg},
});
