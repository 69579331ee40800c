import { test, type Page } from '@playwright/test';

import { createSampleConversation } from '../../dev/sampleData/coach';
import { createSampleScan } from '../../dev/sampleData/scans';
import { captureScreen, emulateLargeText } from '../support/captureScreen';
import { sendCoachMessage } from '../support/coach';
import { openPreview, openTab, pressButton } from '../support/preview';

async function openCoach(
  page: Page,
  coachCountToday: number,
  isSubscribed: boolean,
): Promise<void> {
  const coachMessages = createSampleConversation([
    'How often should I trim a fade?',
    'Every two to three weeks keeps the blend sharp.',
  ]);
  const settings = { coachCountDate: '2027-01-11', coachCountToday };
  await openPreview(page, { data: { coachMessages, settings }, billing: { isSubscribed } });
  await openTab(page, 'Coach');
}

test('a new conversation', async ({ page }) => {
  await openPreview(page, { data: { scans: [createSampleScan()] } });
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-empty');
  await pressButton(page, 'Which haircut suits my face?');
  await page.getByText('2 messages left today').waitFor();
  await captureScreen(page, 'coach-answer');
  await emulateLargeText(page);
  await captureScreen(page, 'coach-large-text');
});

test('safety replies and support', async ({ page }) => {
  await openCoach(page, 1, true);
  await sendCoachMessage(page, 'does bone smashing work');
  await page.getByText('Not safe', { exact: true }).waitFor();
  await captureScreen(page, 'coach-unsafe');
  await sendCoachMessage(page, 'honestly i don’t want to be here anymore');
  await captureScreen(page, 'coach-distress');
  await pressButton(page, 'Find someone to talk to');
  await captureScreen(page, 'support');
});

test('sending, failed and offline', async ({ page }) => {
  await openCoach(page, 1, false);
  const request = page.waitForRequest('**/coach');
  let failRequest = async (): Promise<void> => {};
  await page.route('**/coach', route => {
    failRequest = () => route.abort();
  });
  await sendCoachMessage(page, 'and a beard?');
  await request;
  await captureScreen(page, 'coach-sending');
  await failRequest();
  await captureScreen(page, 'coach-failed');
  await page.context().setOffline(true);
  await captureScreen(page, 'coach-offline');
});

test('the free limit', async ({ page }) => {
  await openCoach(page, 3, false);
  await captureScreen(page, 'coach-free-limit');
});

test('the Pro limit', async ({ page }) => {
  await openCoach(page, 50, true);
  await captureScreen(page, 'coach-pro-limit');
});
