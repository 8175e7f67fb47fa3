import type { ImageEncoder, ImagePicker, ImageSize, PickedImage } from '@sightline/mobile/src/adapters/photos';

import type { FakeFileStore, FileContent } from './files';
import { type FakePermissions, requirePermission } from './permissions';

/** Produces the bytes of image files. */
export interface ImageCodec {
  createPhoto(size: ImageSize): Promise<Uint8Array | string>;
  readSize(content: FileContent): Promise<ImageSize>;
  resizeImage(content: FileContent, size: ImageSize, quality: number): Promise<Uint8Array | string>;
}

/** Writes JSON instead of pixels. `isOriginal` marks a file that still has its EXIF metadata. */
export const jsonImageCodec: ImageCodec = {
  createPhoto: async (size) => JSON.stringify({ id: crypto.randomUUID(), ...size, isOriginal: true }),
  readSize: async (content) => parseJsonImage(content),
  resizeImage: async (content, size) => JSON.stringify({ ...parseJsonImage(content), ...size, isOriginal: false }),
};

function parseJsonImage(content: FileContent): ImageSize {
  return JSON.parse(new TextDecoder().decode(content)) as ImageSize;
}

type FakePhoto = Partial<Omit<PickedImage, 'uri'>>;

export interface FakeImagePicker extends ImagePicker {
  /** What the user takes or picks next; an empty array cancels. It is reset to one photo after each use. */
  nextPhotos: FakePhoto[];
  pendingPhotos: FakePhoto[];
}

export function createFakeImagePicker(
  files: FakeFileStore,
  permissions: FakePermissions,
  codec: ImageCodec,
): FakeImagePicker {
  async function createImage({ width = 3200, height = 2400, exif = {} }: FakePhoto): Promise<PickedImage> {
    const uri = files.createTemporaryFile(await codec.createPhoto({ width, height }), 'jpg');
    return { uri, width, height, exif };
  }

  const imagePicker: FakeImagePicker = {
    nextPhotos: [{}],
    pendingPhotos: [],
    async takePhoto() {
      requirePermission(permissions, 'camera');
      return imagePicker.pickPhotos(1);
    },
    pickPhotos(maxCount) {
      const photos = imagePicker.nextPhotos.slice(0, maxCount);
      imagePicker.nextPhotos = [{}];
      return Promise.all(photos.map(createImage));
    },
    getPendingPhotos: () => Promise.all(imagePicker.pendingPhotos.splice(0).map(createImage)),
  };
  return imagePicker;
}

export function createFakeImageEncoder(files: FakeFileStore, codec: ImageCodec): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, { maxEdgePx, quality }) {
      const source = files.readUri(sourceUri);
      const { width, height } = await codec.readSize(source);
      const scale = Math.min(1, maxEdgePx / Math.max(width, height));
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return { uri: files.createTemporaryFile(await codec.resizeImage(source, size, quality), 'jpg'), ...size };
    },
  };
}
