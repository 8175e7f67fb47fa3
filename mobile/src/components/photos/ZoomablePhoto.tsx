import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoImage } from './PhotoImage';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import type { AnyPhoto } from '../../types/photo';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

interface ZoomablePhotoProps {
  photo: AnyPhoto;
  /** Receives 1 for the next photo and -1 for the previous one. */
  onSwipe(indexChange: number): void;
}

export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { gesture, transformStyle, isZoomed, toggleZoom } = useZoomGesture(photo, frameSize, onSwipe);

  if (loadStatus === 'failed') {
    return (
      <View style={styles.frame}>
        <Notice icon="cloud-offline" tone="neutral" message={t('photos.loadFailed')}>
          <Button isCompact variant="surface" label={t('common.tryAgain')} onPress={() => setLoadStatus('loading')} />
        </Notice>
      </View>
    );
  }
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
      {loadStatus === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={fixedColors.white} />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <PhotoImage
              photo={photo}
              size="full"
              onLoad={() => setLoadStatus('loaded')}
              onError={() => setLoadStatus('failed')}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="surface"
        icon={isZoomed ? 'contract' : 'expand'}
        label={isZoomed ? t('photos.zoomOut') : t('photos.zoomIn')}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: fixedColors.black,
  },
  zoomButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
