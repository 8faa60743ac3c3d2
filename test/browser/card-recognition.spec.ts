import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';

const DEFAULT_SCENE = {
  text: '6061 2684 0012 7731',
  inkColor: '#222',
  backgroundColor: '#ddd',
  rotationDegrees: 0,
  offsetX: 0,
};
const RECOGNIZED = { status: 'recognized', number: '6061268400127731' };

function drawScene(page: Page, overrides: Partial<typeof DEFAULT_SCENE>) {
  return page.evaluate(
    ({ text, inkColor, backgroundColor, rotationDegrees, offsetX }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 960 });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      context.fillStyle = backgroundColor;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.translate(canvas.width / 2 + offsetX, canvas.height / 2);
      context.rotate((rotationDegrees * Math.PI) / 180);
      Object.assign(context, { fillStyle: inkColor, font: '56px sans-serif', textAlign: 'center' });
      context.fillText(text, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
    { ...DEFAULT_SCENE, ...overrides },
  );
}

/** Sends a request as react-native-webview does on Android, which dispatches on `document`. */
function sendRequest(page: Page, imageDataUrl: string) {
  return page.evaluate(
    (data) =>
      new Promise<string>((postMessage) => {
        Object.assign(window, { ReactNativeWebView: { postMessage } });
        document.dispatchEvent(new MessageEvent('message', { data }));
      }).then(JSON.parse),
    JSON.stringify({ requestId: 1, imageDataUrl }),
  );
}

test.beforeEach(({ page }) => page.goto('/card-ocr.html'));

for (const [title, scene, expectedReading] of [
  ['reads light digits on a dark card', { inkColor: '#eee', backgroundColor: '#234' }, RECOGNIZED],
  ['reads a card held sideways', { rotationDegrees: 93 }, RECOGNIZED],
  ['reads a card held upside down', { rotationDegrees: 176 }, RECOGNIZED],
  ['reports a number that is cut off', { offsetX: 400 }, { status: 'partial' }],
  ['refuses a number of 17 digits', { text: '6061 2684 0012 7731 5' }, { status: 'partial' }],
  ['reports a card without a number', { text: 'CITY TRANSIT CARD' }, { status: 'no-number' }],
  [
    'reports a dark photo',
    { inkColor: '#000', backgroundColor: '#050505' },
    { status: 'too-dark' },
  ],
] as const) {
  test(`the recognition page ${title}`, async ({ page }) => {
    const response = await sendRequest(page, await drawScene(page, scene));

    expect(response).toEqual({ requestId: 1, reading: expectedReading });
  });
}

test('the recognition page answers a corrupt image with an error', async ({ page }) => {
  const response = await sendRequest(page, 'data:image/jpeg;base64,AAAA');

  expect(response).toEqual({ requestId: 1, errorMessage: expect.stringContaining('decode') });
});
