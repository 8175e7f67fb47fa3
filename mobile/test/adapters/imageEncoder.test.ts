import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from '../../src/adapters/native/imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///app/Caches/ImagePicker/a.heic';
const OPTIONS = { maxEdgePx: 2560, quality: 0.8 };

const writeImage = jest.fn(async () => 'file:///app/Caches/ImageManipulator/a.jpg');
const unreleasedObjects = new Set();

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function setSourceSize(sourceWidth, sourceHeight) {
  let scale = 1;
  ImageManipulator.manipulate.mockImplementation(() =>
    createSharedObject({
      resize({ width, height }) {
        scale = width ? width / sourceWidth : height / sourceHeight;
      },
      async renderAsync() {
        const size = { width: Math.round(sourceWidth * scale), height: Math.round(sourceHeight * scale) };
        return createSharedObject({
          ...size,
          saveAsync: async (options) => ({ ...size, uri: await writeImage(options), base64: null }),
        });
      },
    }),
  );
}

beforeEach(() => unreleasedObjects.clear());

test.each([
  [4032, 3024, 2560, 1920],
  [3024, 4032, 1920, 2560],
  [800, 600, 800, 600],
])('%i×%i becomes %i×%i', async (sourceWidth, sourceHeight, width, height) => {
  setSourceSize(sourceWidth, sourceHeight);

  expect(await imageEncoder.encodeJpeg(SOURCE_URI, OPTIONS)).toMatchObject({ width, height });
});

test('a small image is re-encoded too, which removes its metadata', async () => {
  setSourceSize(800, 600);

  const { uri } = await imageEncoder.encodeJpeg(SOURCE_URI, OPTIONS);

  expect(uri).not.toBe(SOURCE_URI);
  expect(writeImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('every native image is released, even if saving fails', async () => {
  setSourceSize(4032, 3024);
  writeImage.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(imageEncoder.encodeJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow('No space left');
  expect(unreleasedObjects.size).toBe(0);
});
