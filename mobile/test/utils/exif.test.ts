import { readPhotoMetadata } from '../../src/utils/exif';

test('reads when the photo was taken, not when it was edited', () => {
  const exif = { DateTimeOriginal: '2027:01:08 08:10:00', DateTime: '2027:01:08 21:00:00' };

  expect(readPhotoMetadata(exif).takenAt).toBe('2027-01-08T08:10:00+01:00');
});

test("keeps the photo's own UTC offset", () => {
  const exif = { DateTimeOriginal: '2027:01:08 08:10:00', OffsetTimeOriginal: '+13:00' };

  expect(readPhotoMetadata(exif).takenAt).toBe('2027-01-08T08:10:00+13:00');
});

test.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  ', 1799392200])('ignores the time %j', (value) => {
  expect(readPhotoMetadata({ DateTimeOriginal: value }).takenAt).toBeNull();
});

test('applies the hemisphere references', () => {
  const exif = { GPSLatitude: 33.45, GPSLatitudeRef: 'S', GPSLongitude: 70.66, GPSLongitudeRef: 'W' };

  expect(readPhotoMetadata(exif).position).toEqual({ lat: -33.45, lng: -70.66 });
});

test('accepts a position on the prime meridian', () => {
  expect(readPhotoMetadata({ GPSLatitude: 51.48, GPSLongitude: 0 }).position).toEqual({ lat: 51.48, lng: 0 });
});

test.each([
  [0, 0],
  [NaN, NaN],
  [52.5, undefined],
  [91, 13],
])('ignores the position %d, %d', (GPSLatitude, GPSLongitude) => {
  expect(readPhotoMetadata({ GPSLatitude, GPSLongitude }).position).toBeNull();
});
