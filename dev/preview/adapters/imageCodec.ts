import type { ImageCodec } from '@sightline/fakes/photos';
import type { ImageSize } from '@sightline/mobile/src/adapters/photos';

import { drawStreetScene } from './streetScene';

const CAMERA_QUALITY = 0.9;

export function createCanvasImageCodec(): ImageCodec {
  let photoCount = 0;
  return {
    createPhoto(size) {
      const sceneIndex = photoCount++;
      return renderJpeg(size, CAMERA_QUALITY, (context) => drawStreetScene(context, sceneIndex));
    },
    readSize: (content) => createImageBitmap(new Blob([content])),
    async resizeImage(content, size, quality) {
      const bitmap = await createImageBitmap(new Blob([content]));
      return renderJpeg(size, quality, (context) => context.drawImage(bitmap, 0, 0, size.width, size.height));
    },
  };
}

async function renderJpeg(
  { width, height }: ImageSize,
  quality: number,
  drawContent: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a canvas of ${width}×${height} pixels`);
  }
  context.imageSmoothingQuality = 'medium';
  drawContent(context);
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
