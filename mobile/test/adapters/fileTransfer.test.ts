import { Platform } from 'react-native';

import { contentByUri, download, resetFileSystem, upload, UploadType } from './mocks/fileSystem';
import { fileTransfer } from '../../src/adapters/native/fileTransfer';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/fileSystem'));

const HEADERS = { Authorization: 'Bearer token' };

function buildRequest(overrides = {}) {
  return {
    url: 'https://api.example.org/voice/1',
    headers: HEADERS,
    path: 'cache/transfers/a.bin',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    encoding: 'binary',
    mimeType: 'application/octet-stream',
    ...overrides,
  };
}

beforeEach(() => {
  resetFileSystem();
  upload.mockResolvedValue({ status: 201, body: '{}', headers: {} });
});

describe('uploadFile', () => {
  test('sends a multipart upload as the part "file"', async () => {
    await fileTransfer.uploadFile(buildRequest({ encoding: 'multipart', mimeType: 'image/jpeg' }));

    expect(upload).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUri: 'file:///app/Caches/transfers/a.bin',
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        headers: HEADERS,
      }),
    );
  });

  test('sends the content type of a binary upload as a header', async () => {
    await fileTransfer.uploadFile(buildRequest());

    expect(upload).toHaveBeenCalledWith(
      expect.objectContaining({
        uploadType: UploadType.BINARY_CONTENT,
        headers: { ...HEADERS, 'Content-Type': 'application/octet-stream' },
      }),
    );
  });

  test('uses an abortable foreground session', async () => {
    const request = buildRequest();

    await fileTransfer.uploadFile(request);

    expect(upload).toHaveBeenCalledWith(expect.objectContaining({ sessionType: 'foreground', signal: request.signal }));
  });

  test('resolves with an error status and its body', async () => {
    upload.mockResolvedValue({ status: 409, body: '{"code":"photo_limit_reached"}', headers: {} });

    expect(await fileTransfer.uploadFile(buildRequest())).toEqual({
      status: 409,
      body: '{"code":"photo_limit_reached"}',
    });
  });

  test('reports progress as a fraction', async () => {
    const request = buildRequest();
    await fileTransfer.uploadFile(request);

    upload.mock.lastCall[0].onProgress({ bytesSent: 50, totalBytes: 200 });

    expect(request.onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('downloadFile', () => {
  test('writes the response body to the path', async () => {
    download.mockImplementation(async ({ destination }) => destination.write('body'));

    expect(await fileTransfer.downloadFile(buildRequest())).toEqual({ status: 200 });
    expect([...contentByUri.keys()]).toEqual(['file:///app/Caches/transfers/a.bin']);
  });

  test('reports progress 0 while the total size is unknown', async () => {
    const request = buildRequest();
    download.mockImplementation(async ({ onProgress }) => onProgress({ bytesWritten: 50, totalBytes: -1 }));

    await fileTransfer.downloadFile(request);

    expect(request.onProgress).toHaveBeenCalledWith(0);
  });

  test('resolves with the status of an error response', async () => {
    const reason = Platform.select({ ios: 'server returned HTTP 404', android: 'Unable to download a file: HTTP 404' });
    download.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

    expect(await fileTransfer.downloadFile(buildRequest())).toEqual({ status: 404 });
  });

  test('leaves no partial file when the connection is lost', async () => {
    download.mockImplementation(async ({ destination }) => {
      destination.write('partial');
      throw new Error('Unable to download a file: Connection reset');
    });

    await expect(fileTransfer.downloadFile(buildRequest())).rejects.toThrow('Connection reset');
    expect(contentByUri.size).toBe(0);
  });

  test('rejects on abort even if the native task never settles', async () => {
    const controller = new AbortController();
    download.mockReturnValue(new Promise(() => {}));
    const result = fileTransfer.downloadFile(buildRequest({ signal: controller.signal }));

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
  });
});
