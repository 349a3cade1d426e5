import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {
  clampOffset,
  MAX_ZOOM,
  MIN_ZOOM,
  scaleTransform,
  type ViewportSize,
  type ZoomTransform,
} from './zoomTransform';

const DOUBLE_TAP_ZOOM = 3;
// A longer movement is a pan, and two quick pans must not reset the zoom.
const MAX_TAP_DISTANCE = 24;

interface Zoom {
  /** For a detector whose child fills the viewport and is not transformed. */
  gesture: ComposedGesture;
  transform: SharedValue<ZoomTransform>;
  zoomAtCenter(factor: number): void;
}

export function useZoom(viewport: ViewportSize): Zoom {
  const transform = useSharedValue({scale: MIN_ZOOM, x: 0, y: 0});

  /** `x` and `y` are measured from the viewport's top left corner. */
  function zoomAtPoint(factor: number, x: number, y: number): void {
    'worklet';
    const focus = {x: x - viewport.width / 2, y: y - viewport.height / 2};
    transform.set(scaleTransform(transform.get(), factor, focus, viewport));
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      zoomAtPoint(scaleChange, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = transform.get();
      transform.set(
        clampOffset({scale, x: x + changeX, y: y + changeY}, viewport),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const isZoomed = transform.get().scale > MIN_ZOOM;
      zoomAtPoint(isZoomed ? MIN_ZOOM / MAX_ZOOM : DOUBLE_TAP_ZOOM, x, y);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform,
    zoomAtCenter: factor =>
      zoomAtPoint(factor, viewport.width / 2, viewport.height / 2),
  };
}
