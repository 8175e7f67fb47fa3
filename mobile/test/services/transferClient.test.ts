import { createSignedInServices } from '../support/signedInServices';

let services;

beforeEach(async () => {
  services = await createSignedInServices();
  await services.adapters.files.writeFile('cache/photo.jpg', 'JPEG');
});

afterEach(() => jest.useRealTimers());

function uploadPhoto() {
  return services.account.transferClient.uploadFile({
    route: '/reports/report-1/photos',
    path: 'cache/photo.jpg',
    encoding: 'multipart',
    mimeType: 'image/jpeg',
    idempotencyKey: 'photo-1',
  });
}

function mockResponse(status, body) {
  services.adapters.fileTransfer.uploadFile = jest.fn().mockResolvedValue({ status, body });
}

/** Starts an upload that gets no response. */
function startStalledUpload() {
  jest.useFakeTimers();
  const uploadFile = jest.fn(({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  services.adapters.fileTransfer.uploadFile = uploadFile;
  const failure = uploadPhoto().catch((error) => error);
  return { failure, request: uploadFile.mock.calls[0][0] };
}

test('sends the token and the idempotency key', async () => {
  mockResponse(201, '{}');

  await uploadPhoto();

  const [request] = services.adapters.fileTransfer.uploadFile.mock.lastCall;
  expect(request.headers).toEqual({ Authorization: 'Bearer token-1', 'Idempotency-Key': 'photo-1' });
});

test('rejects an error status, on which the adapter resolves', async () => {
  mockResponse(422, '{"code":"invalid_image"}');

  await expect(uploadPhoto()).rejects.toMatchObject({ code: 'invalid_image', status: 422 });
});

test('does not take a web page for a stored file', async () => {
  mockResponse(200, '<html>Wi-Fi sign-in</html>');

  await expect(uploadPhoto()).rejects.toMatchObject({ code: 'network' });
});

test('expires a refused token', async () => {
  mockResponse(401, '{"code":"unauthenticated"}');

  await uploadPhoto().catch(() => {});

  expect(services.account.getToken()).toBeNull();
});

test('times out after 60 seconds without progress', async () => {
  const { failure } = startStalledUpload();

  jest.advanceTimersByTime(60_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

test('does not time out a slow upload that makes progress', () => {
  const { request } = startStalledUpload();

  jest.advanceTimersByTime(50_000);
  request.onProgress(0.5);
  jest.advanceTimersByTime(50_000);

  expect(request.signal.aborted).toBe(false);
});
