import { createDecipheriv, randomBytes } from 'node:crypto';

import type { Page, Request } from '@playwright/test';
import type { Report } from '@sightline/mobile/src/types/api';

import { configureDevice, evaluateOnDevice, expect, launchApp, test } from '../support';

/** Follows docs/voice-format.md, and shares no code with the app. */
function decryptBlob(blob: Buffer, key: Buffer): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, blob.subarray(2, 14));
  decipher.setAAD(blob.subarray(0, 14));
  decipher.setAuthTag(blob.subarray(-16));
  return Buffer.concat([decipher.update(blob.subarray(14, -16)), decipher.final()]);
}

/** Resolves with null if Chromium cannot decode `content` as audio. */
function decodeDurationSec(page: Page, content: Buffer): Promise<number | null> {
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes.buffer).catch(() => null);
    return audio?.duration ?? null;
  }, content.toString('base64'));
}

test('a dictation stays on the phone until it is attached, and is then stored encrypted', async ({ user }) => {
  const { page } = user;
  const report = await user.createReport();
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  const listWriteRequests = () =>
    requests
      .filter((request) => !['GET', 'OPTIONS'].includes(request.method()))
      .map((request) => `${request.method()} ${new URL(request.url()).pathname}`);
  await page.clock.install();
  await launchApp(page);

  await test.step('stopping after 2 minutes shows the transcript and sends nothing', async () => {
    await page.getByRole('button', { name: 'Dictate' }).click();
    await expect(page.getByText('Tap to stop and save')).toBeVisible();
    await page.clock.fastForward('02:00');
    await page.getByRole('button', { name: 'Stop and save' }).click();

    await expect(page.getByRole('button', { name: /^Play voice note/ })).toContainText(/2:\d\d/);
    await expect(page.getByText(/^I was riding.*must have seen it\.$/)).toBeVisible();
    await page.getByRole('button', { name: 'Keep for later' }).click();
    await page.getByRole('tab', { name: 'Voice notes' }).click();
    await expect(page.getByText('Only on this phone')).toBeVisible();
    expect(listWriteRequests()).toEqual([]);
  });

  const attachment = await test.step('attaching uploads the recording and its transcript', async () => {
    await page.getByRole('button', { name: 'Attach to report' }).click();
    await page.getByRole('button', { name: report.caseNumber }).click();
    const transcriptResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
    await page.getByRole('button', { name: 'Attach voice note' }).click();
    await transcriptResponse;

    const { voiceAttachments } = (await user.api.get<Report>(`/reports/${report.id}`)).data;
    expect(voiceAttachments).toMatchObject([{ transcript: expect.stringMatching(/^I was riding.*seen it\.$/) }]);
    expect(listWriteRequests()).toEqual([`POST /reports/${report.id}/voice`, `PATCH /voice/${voiceAttachments[0].id}`]);
    return voiceAttachments[0];
  });
  const keyName = `${user.id}.${attachment.encKeyRef}`;

  await test.step("the stored bytes are no audio, and decrypt only with the phone's key", async () => {
    const { data: blob } = await user.api.get<Buffer>(`/voice/${attachment.id}`, { responseType: 'arraybuffer' });
    const keyHex = await evaluateOnDevice(page, (device, name) => device.secureStore.getItem(name), keyName);

    expect(await decodeDurationSec(page, blob)).toBeNull();
    expect(await decodeDurationSec(page, blob.subarray(14))).toBeNull();
    expect(() => decryptBlob(blob, randomBytes(32))).toThrow('unable to authenticate data');
    expect(await decodeDurationSec(page, decryptBlob(blob, Buffer.from(keyHex!, 'hex')))).toBeGreaterThanOrEqual(120);
    const traffic = requests.map((request) => [request.url(), request.headers(), request.postData()]);
    expect(JSON.stringify(traffic)).not.toContain(keyHex);
  });

  await test.step('the report plays the recording after a restart', async () => {
    await launchApp(page);
    await page.getByRole('button', { name: report.caseNumber }).click();
    await page.getByRole('button', { name: /^Play voice note/ }).click();

    await expect(page.getByRole('button', { name: /^Pause voice note/ })).toBeVisible();
  });

  await test.step('without the key, only the transcript is readable', async () => {
    await evaluateOnDevice(page, (device, name) => device.secureStore.removeItem(name), keyName);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: report.caseNumber }).click();

    await expect(page.getByText('unreadable on this device')).toBeVisible();
    await expect(page.getByText(/^I was riding/)).toBeVisible();
  });
});

test('a call at 40 seconds leaves a 40-second note with its transcript', async ({ user: { page } }) => {
  const startedAtMs = Date.now();
  await page.clock.setFixedTime(startedAtMs);
  await launchApp(page);
  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByText('Tap to stop and save')).toBeVisible();
  await page.clock.setFixedTime(startedAtMs + 40_000);
  await expect(page.getByText('must have seen it.')).toBeVisible();

  await evaluateOnDevice(page, ({ speechRecognizer }) => {
    speechRecognizer.emitEvent({ type: 'error', code: 'interrupted' });
    speechRecognizer.finishRecognition();
  });
  await expect(page.getByText('The recording was interrupted')).toBeVisible();
  await launchApp(page);
  await page.getByRole('tab', { name: 'Voice notes' }).click();

  await expect(page.getByRole('button', { name: /^Play voice note/ })).toContainText('0:40');
  await expect(page.getByText(/^I was riding.*must have seen it\.$/)).toBeVisible();
});

test('a denied microphone is explained, with a link to the settings', async ({ user: { page } }) => {
  await configureDevice(page, (device) => (device.permissions.statuses.microphone = 'denied'));
  await launchApp(page);

  await page.getByRole('button', { name: 'Dictate' }).click();

  await expect(page.getByText('Sightline needs the microphone')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await evaluateOnDevice(page, (device) => device.linking.openedSettingsCount)).toBe(1);
});
