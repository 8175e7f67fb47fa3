import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '../photos';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      // Rendering applies the EXIF orientation, so this size is the upright one.
      image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxEdgePx) {
        const fullSizeImage = image;
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        image = await context.renderAsync();
        fullSizeImage.release();
      }
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { uri, width, height };
    } finally {
      // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
      image?.release();
      context.release();
    }
  },
};
