import { Image } from 'expo-image';
import type { ReactNode } from 'react';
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
  return (
    <Image
      // expo-image never retries, so the image is mounted again when the connection returns.
      key={String(isOnline)}
      source={source}
      recyclingKey={photo.id}
      // The disk cache would outlive the session.
      cachePolicy="memory"
      contentFit={size === 'full' ? 'contain' : 'cover'}
      accessibilityLabel=""
      style={style}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
