import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet } from 'react-native';

import { usePhotoSource } from '../../hooks/photos';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PhotoSize } from '../../types/api';
import type { AnyPhoto } from '../../types/photo';

interface PhotoImageProps {
  photo: AnyPhoto;
  /** A thumbnail is cropped to its frame, and a full photo is fitted into it. */
  size?: PhotoSize;
  /** By default, the image fills its parent. */
  style?: StyleProp<ImageStyle>;
  onLoad?(): void;
  onError?(): void;
}

/** A decorative image: its parent carries the accessible name. */
export function PhotoImage({
  photo,
  size = 'thumbnail',
  style = StyleSheet.absoluteFill,
  onLoad,
  onError,
}: PhotoImageProps): ReactNode {
  const source = usePhotoSource(photo, size);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(): void {
    setHasFailed(true);
    onError?.();
  }

  return (
    <Image
      // expo-image never retries, so a failed image is mounted again when the connection returns.
      key={String(hasFailed && isOnline)}
      source={source}
      recyclingKey={photo.id}
      // The disk cache would outlive the session.
      cachePolicy="memory"
      // Zooming in on a plate needs every pixel.
      allowDownscaling={size !== 'full'}
      contentFit={size === 'full' ? 'contain' : 'cover'}
      accessibilityLabel=""
      style={style}
      onLoad={onLoad}
      onError={handleError}
    />
  );
}
