import type { OcrRequest, OcrResponse } from '@/core/device/scanner/ocr-messages';

import { createLineReader } from './line-reader.ts';
import { recognizeCard } from './recognize-card.ts';

declare global {
  interface Window {
    /** react-native-webview injects this message bridge. */
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

const lineReader = createLineReader();

async function answerRequest({ requestId, imageDataUrl }: OcrRequest): Promise<OcrResponse> {
  try {
    const image = new Image();
    image.src = imageDataUrl;
    await image.decode();
    return { requestId, reading: recognizeCard(image, await lineReader) };
  } catch (error) {
    return { requestId, errorMessage: String(error) };
  }
}

async function handleMessage({ data }: MessageEvent<string>): Promise<void> {
  const response = await answerRequest(JSON.parse(data));
  window.ReactNativeWebView.postMessage(JSON.stringify(response));
}

// react-native-webview dispatches on `window` in iOS and on `document` in Android.
// The capture phase sees both.
window.addEventListener('message', handleMessage, { capture: true });
