import { expect } from '@playwright/test';

import { getPageScript } from '@/lib/pageScripts/getPageScript';

import { FRAME_URL, openHtml } from './openHtml';
import { test } from './sharedContext';

const PERMISSION_NAMES = ['camera', 'geolocation', 'microphone', 'notifications'];
const FRAMES_HTML = `<iframe src="${FRAME_URL}" allow="camera; geolocation; microphone"></iframe>
  <iframe srcdoc="Text"></iframe><iframe></iframe>`;
const FRAME_COUNT = 4;

const QUERY_SCRIPT = `Promise.all(${JSON.stringify(PERMISSION_NAMES)}.map(async (name) => {
  const status = await navigator.permissions.query({ name });
  status.addEventListener('change', () => {});
  return status.state;
}))`;

function createLocationScript(methodName: string): string {
  return `new Promise((resolve) => navigator.geolocation.${methodName}(resolve, resolve))
    .then((result) => [result.constructor.name, result.code === result.PERMISSION_DENIED])`;
}

const REQUESTS: [name: string, script: string, expectedResult: unknown][] = [
  ['a position', createLocationScript('getCurrentPosition'), ['GeolocationPositionError', true]],
  ['a position watch', createLocationScript('watchPosition'), ['GeolocationPositionError', true]],
  [
    'the camera and the microphone',
    `navigator.mediaDevices.getUserMedia({ audio: true, video: true }).catch(({ name }) => name)`,
    'NotAllowedError',
  ],
  [
    'the legacy getUserMedia',
    `new Promise((resolve) => navigator.webkitGetUserMedia({ video: true }, resolve, resolve))
      .then(({ name }) => name)`,
    'NotAllowedError',
  ],
  [
    'speech recognition',
    `new Promise((onerror) => Object.assign(new webkitSpeechRecognition(), { onerror }).start())
      .then(({ error }) => error)`,
    'not-allowed',
  ],
  [
    'notifications',
    `Notification.requestPermission().then((result) => [result, Notification.permission])`,
    ['denied', 'denied'],
  ],
  ['each of them in navigator.permissions', QUERY_SCRIPT, PERMISSION_NAMES.map(() => 'denied')],
];

// The engine grants everything, so a denial can only come from the script.
test.beforeEach(async ({ sharedContext }) => {
  await sharedContext.grantPermissions([...PERMISSION_NAMES, 'clipboard-read']);
  await sharedContext.setGeolocation({ latitude: 1, longitude: 2 });
});

for (const [name, script, expectedResult] of REQUESTS) {
  test(`denies ${name} in every frame`, async ({ page }) => {
    await page.addInitScript(getPageScript({ allowAutofill: true }));
    await openHtml(page, FRAMES_HTML);

    const results = await Promise.all(page.frames().map((frame) => frame.evaluate(script)));

    expect(results).toEqual(Array(FRAME_COUNT).fill(expectedResult));
  });
}

test('the same permissions are granted without the script', async ({ page }) => {
  await openHtml(page, '');

  expect(await page.evaluate(QUERY_SCRIPT)).toEqual(PERMISSION_NAMES.map(() => 'granted'));
});

test('leaves other permissions to the engine', async ({ page }) => {
  await page.addInitScript(getPageScript({ allowAutofill: false }));
  await openHtml(page, '');

  const state = await page.evaluate(
    `navigator.permissions.query({ name: 'clipboard-read' }).then(({ state }) => state)`,
  );

  expect(state).toBe('granted');
});
