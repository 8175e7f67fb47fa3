import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen, configureDevice, evaluateOnDevice, expect, launchApp, test } from '../support';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Requires `page.clock.install`. The last seconds run tick by tick, which fills the level meter. */
async function recordNote(page: Page, t: TFunction, durationSec: number): Promise<void> {
  await clickButton(page, t('voiceNotes.record'));
  await expect(page.getByText(t('dictate.hints.recording'))).toBeVisible();
  await page.clock.fastForward((durationSec - 3) * 1000);
  await page.clock.runFor(3000);
}

/** Waits for the button `name`, and then expires the toast that appeared with it. */
async function waitForButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
  await page.clock.fastForward(3000);
}

async function openVoiceNotes(page: Page, t: TFunction): Promise<void> {
  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.VoiceNotes') }).click();
}

test.beforeEach(({ user }) => user.page.clock.install());

test('dictation and the list of notes', async ({ page, t }) => {
  // With reduced motion, the level meter is a gauge, which the next test shows.
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openVoiceNotes(page, t);
  await captureScreen(page, 'voice-notes-empty');

  await recordNote(page, t, 14);
  await captureScreen(page, 'dictate-recording');
  await clickButton(page, t('dictate.stop'));
  await waitForButton(page, t('dictate.keepForLater'));
  await captureScreen(page, 'dictate-saved');
  await clickButton(page, t('dictate.keepForLater'));

  await evaluateOnDevice(page, ({ speechScript }) => (speechScript.text = `${speechScript.text} `.repeat(16)));
  await recordNote(page, t, 570);
  await captureScreen(page, 'dictate-near-limit');
  await page.clock.fastForward(30_000);
  await waitForButton(page, t('dictate.keepForLater'));
  await captureScreen(page, 'dictate-saved-at-limit');
  await clickButton(page, t('dictate.keepForLater'));

  await clickButton(page, t('voiceNotes.play', { time: '' }));
  await captureScreen(page, 'voice-notes');
  await clickButton(page, t('voiceNotes.delete'));
  await captureScreen(page, 'voice-notes-delete');
});

test('dictation without a microphone, a model or an audio file', async ({ page, t }) => {
  await openVoiceNotes(page, t);
  await recordNote(page, t, 10);
  await configureDevice(page, (device) => {
    device.permissions.statuses.microphone = 'denied';
    device.speechRecognizer.availability = 'model_missing';
  });
  await openVoiceNotes(page, t);
  await captureScreen(page, 'voice-notes-transcript-only');

  await clickButton(page, t('voiceNotes.record'));
  await captureScreen(page, 'dictate-denied');
  await clickButton(page, t('common.close'));

  await evaluateOnDevice(page, (device) => (device.permissions.statuses.microphone = 'granted'));
  await recordNote(page, t, 20);
  await captureScreen(page, 'dictate-without-transcript');
  await clickButton(page, t('dictate.stop'));
  await waitForButton(page, t('dictate.keepForLater'));
  await captureScreen(page, 'dictate-saved-without-transcript');
  await clickButton(page, t('dictate.keepForLater'));

  await evaluateOnDevice(page, ({ audioRecorder }) => {
    audioRecorder.startRecording = () => Promise.reject(new Error('The microphone is in use'));
  });
  await clickButton(page, t('voiceNotes.record'));
  await expect(page.getByText(t('dictate.failures.start_failed.title'))).toBeVisible();
  await captureScreen(page, 'dictate-busy');
});

test('attaching a voice note', async ({ user, page, t }) => {
  const report = await user.createReport();
  const fullReport = await user.createReport({ vehicleType: 'bus', description: 'Drove through the crossing on red.' });
  for (const { id } of [report, fullReport, fullReport, fullReport]) {
    const { data } = await user.api.post(`/reports/${id}/voice`, Buffer.alloc(64), {
      params: { durationSec: 18, encKeyRef: `voice.${id}.${crypto.randomUUID()}.other-phone` },
      headers: { 'Content-Type': 'application/octet-stream' },
    });
    await user.api.patch(`/voice/${data.id}`, { transcript: 'The driver wore a red cap and held a phone.' });
  }
  await openVoiceNotes(page, t);
  await recordNote(page, t, 42);
  await clickButton(page, t('common.close'));
  await waitForButton(page, t('voiceNotes.attach'));

  await clickButton(page, t('voiceNotes.attach'));
  await clickButton(page, t('voiceNotes.newReport'));
  await page.getByText(t('voiceNotes.uploadNotice')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'voice-form-field');
  await clickButton(page, t('voiceNotes.remove', { time: '' }));
  await clickButton(page, t('voiceNotes.attachNote'));
  await captureScreen(page, 'voice-form-picker');

  await openVoiceNotes(page, t);
  await clickButton(page, t('voiceNotes.attach'));
  await captureScreen(page, 'voice-attach');
  await clickButton(page, report.caseNumber);
  await captureScreen(page, 'voice-attach-confirmation');

  const refusal = { status: 413, json: { code: 'payload_too_large' } };
  await page.route(/\/voice\?/, (route) => route.fulfill(refusal), { times: 1 });
  await clickButton(page, t('voiceNotes.attachNote'));
  await waitForButton(page, t('drafts.retry'));
  await captureScreen(page, 'voice-report-upload-failed');
  const transcriptResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await clickButton(page, t('drafts.retry'));
  await transcriptResponse;
  await captureScreen(page, 'voice-report');
});
