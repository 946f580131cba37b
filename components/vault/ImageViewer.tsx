import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

// Android otherwise decodes at the size of the view, which is blurred when zoomed.
const ANDROID_DECODING_PROPS = {
  resizeMethod: 'resize',
  resizeMultiplier: DOUBLE_TAP_SCALE,
} as const;

interface ImageViewerProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ImageViewer({ uri, label, onError }: ImageViewerProps) {
  const viewportSize = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  // Keeps the edges of the scaled view outside the viewport.
  const setClampedOffset = (x: number, y: number) => {
    'worklet';
    const maxX = (viewportSize.get().width * (scale.get() - 1)) / 2;
    const maxY = (viewportSize.get().height * (scale.get() - 1)) / 2;
    offset.set({ x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const ratio = newScale / scale.get();
    // The image point between the fingers stays between them.
    const originX = focalX - viewportSize.get().width / 2;
    const originY = focalY - viewportSize.get().height / 2;
    scale.set(newScale);
    setClampedOffset(
      originX + (offset.get().x - originX) * ratio,
      originY + (offset.get().y - originY) * ratio,
    );
  });

  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setClampedOffset(offset.get().x + changeX, offset.get().y + changeY),
    );

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offset.set(withTiming({ x: 0, y: 0 }));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent }) => viewportSize.set(nativeEvent.layout)}
      >
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            {...ANDROID_DECODING_PROPS}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
