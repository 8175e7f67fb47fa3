import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoTile } from './PhotoTile';
import type { AnyPhoto } from '../../types/photo';
import { WrapRow } from '../ui/WrapRow';

interface PhotoGalleryProps<Photo> {
  photos: readonly Photo[];
  /** More tiles after the photos. */
  children?: ReactNode;
  /** Content that is positioned over a photo's tile. */
  renderOverlay?(photo: Photo, index: number): ReactNode;
}

/** Thumbnails that open the viewer. */
export function PhotoGallery<Photo extends AnyPhoto>({
  photos,
  children,
  renderOverlay,
}: PhotoGalleryProps<Photo>): ReactNode {
  if (photos.length === 0 && !children) {
    return null;
  }
  return (
    <WrapRow>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PhotoTile photo={photo} photos={photos} />
          {renderOverlay?.(photo, index)}
        </View>
      ))}
      {children}
    </WrapRow>
  );
}
