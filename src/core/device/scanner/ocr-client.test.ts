import { createOcrClient } from './ocr-client';

beforeEach(() => jest.useFakeTimers());

test('matches responses that arrive out of order', async () => {
  const client = createOcrClient(jest.fn());
  const readings = Promise.all([client.recognizeImage('first'), client.recognizeImage('second')]);

  client.receiveMessage(JSON.stringify({ requestId: 2, reading: { status: 'too-dark' } }));
  client.receiveMessage(JSON.stringify({ requestId: 1, reading: { status: 'partial' } }));

  expect(await readings).toEqual([{ status: 'partial' }, { status: 'too-dark' }]);
});

test("rejects with the page's error", async () => {
  const client = createOcrClient(jest.fn());
  const reading = client.recognizeImage('image');

  client.receiveMessage(JSON.stringify({ requestId: 1, errorMessage: 'CompileError' }));

  await expect(reading).rejects.toThrow('OCR request 1 failed: CompileError');
});

test('rejects when the page does not respond', async () => {
  const reading = createOcrClient(jest.fn()).recognizeImage('image');

  jest.runOnlyPendingTimers();

  await expect(reading).rejects.toThrow('no response in 20000 ms');
});
