import type { ReactElement, SyntheticEvent } from 'react';

import type { OcrHostProps } from '@/core/device/card-scanner';

import { connectOcrPage } from './connect-ocr-page';

/** Runs the same recognition page as the phone's WebView, in an iframe. */
export function PreviewOcrHost({ onReady, onError }: OcrHostProps): ReactElement {
  function handleLoad({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    if (currentTarget.contentWindow === null) onError();
    else onReady(connectOcrPage(currentTarget.contentWindow));
  }

  return <iframe hidden title="Card recognition" src="/card-ocr.html" onLoad={handleLoad} />;
}
