import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, sizes, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { UploadImage } from './UploadImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

export interface ViewerPhoto {
  uploadId: string;
  label: string;
}

function ZoomablePhoto(props: { photo: ViewerPhoto; onSwipe: (step: number) => void }): ReactNode {
  const { photo, onSwipe } = props;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY });
    })
    .onEnd(({ translationX }) => {
      if (scale.get() > 1) return;
      offset.set(withTiming({ x: 0, y: 0 }));
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offset.set(withTiming({ x: 0, y: 0 }));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
        <UploadImage {...photo} size="full" contentFit="contain" style={styles.page} />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  photos: ViewerPhoto[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows stored photos full screen. Mounting it opens it. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const moveBy = (step: number): void => setIndex((index + step + photos.length) % photos.length);
  if (!photo) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={photo.label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.page}>
        <ZoomablePhoto key={photo.uploadId} photo={photo} onSwipe={moveBy} />
        <Row style={[styles.bar, { top: insets.top + spacing.md }]}>
          <Text variant="section" color="white" fill>
            {photo.label}
          </Text>
          <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {photos.length > 1 && (
          <Row justify="space-between" style={[styles.bar, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              variant="overlay"
              icon="chevron-back"
              label={t('common.photos.previous')}
              onPress={() => moveBy(-1)}
            />
            <Text color="white">
              {t('common.photos.position', { position: index + 1, total: photos.length })}
            </Text>
            <IconButton
              variant="overlay"
              icon="chevron-forward"
              label={t('common.photos.next')}
              onPress={() => moveBy(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  bar: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
});
