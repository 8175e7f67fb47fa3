export interface ImageSize {
  width: number;
  height: number;
}

/** A temporary image file. The size is that of the upright image. */
interface ImageFile extends ImageSize {
  uri: string;
}

export interface PickedImage extends ImageFile {
  /** EXIF tags by name, such as `DateTimeOriginal`, `OffsetTimeOriginal`, `GPSLatitude` and `GPSLatitudeRef`. */
  exif: Record<string, unknown>;
}

/** Every method resolves with an empty array when the user cancels. */
export interface ImagePicker {
  takePhoto(): Promise<PickedImage[]>;
  pickPhotos(maxCount: number): Promise<PickedImage[]>;
  /** Returns, once, the result that was not delivered because Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedImage[]>;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata. It is scaled down to `maxEdgePx`, never up. `quality` is from 0 to 1. */
  encodeJpeg(sourceUri: string, options: { maxEdgePx: number; quality: number }): Promise<ImageFile>;
}
