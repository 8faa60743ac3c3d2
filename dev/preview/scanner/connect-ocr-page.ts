import type { CardRecognizer } from '@/core/device/card-scanner';
import { createOcrClient } from '@/core/device/scanner/ocr-client';

/** Gives a loaded recognition page the message bridge that react-native-webview injects on a phone. */
export function connectOcrPage(pageWindow: Window): CardRecognizer {
  const client = createOcrClient((data) => {
    pageWindow.dispatchEvent(new MessageEvent('message', { data }));
  });
  Object.assign(pageWindow, { ReactNativeWebView: { postMessage: client.receiveMessage } });
  return client;
}
