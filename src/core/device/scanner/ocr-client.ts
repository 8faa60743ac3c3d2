import type { CardReading, CardRecognizer } from '../card-scanner';
import { type OcrRequest, type OcrResponse, ocrResponseSchema } from './ocr-messages';

/** Timeout of a request, including the OCR engine's start-up during the first one. */
const RESPONSE_TIMEOUT_MS = 20_000;

export interface OcrClient extends CardRecognizer {
  readonly receiveMessage: (message: string) => void;
}

/** Matches the recognition page's responses to requests, over any channel of strings. */
export function createOcrClient(sendMessage: (message: string) => void): OcrClient {
  const responseHandlers = new Map<number, (response: OcrResponse) => void>();
  let nextRequestId = 1;

  function recognizeImage(imageDataUrl: string): Promise<CardReading> {
    const requestId = nextRequestId++;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        handleResponse({ requestId, errorMessage: `no response in ${RESPONSE_TIMEOUT_MS} ms` });
      }, RESPONSE_TIMEOUT_MS);

      function handleResponse(response: OcrResponse): void {
        clearTimeout(timer);
        responseHandlers.delete(requestId);
        if ('reading' in response) resolve(response.reading);
        else reject(new Error(`OCR request ${requestId} failed: ${response.errorMessage}`));
      }

      responseHandlers.set(requestId, handleResponse);
      sendMessage(JSON.stringify({ requestId, imageDataUrl } satisfies OcrRequest));
    });
  }

  function receiveMessage(message: string): void {
    const response = ocrResponseSchema.parse(JSON.parse(message));
    responseHandlers.get(response.requestId)?.(response);
  }

  return { recognizeImage, receiveMessage };
}
