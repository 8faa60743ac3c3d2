import { render } from '@testing-library/react-native';

import { NativeOcrHost } from './native-ocr-host';

const PAGE_URI = 'file:///cache/card-ocr.html';
const mockUseAssets = jest.fn();
const mockPostMessage = jest.fn();
const mockRenderWebView = jest.fn();

jest.mock('expo-asset', () => ({ useAssets: () => mockUseAssets() }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      mockRenderWebView(props);
      return null;
    },
  };
});

async function renderHost() {
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  await render(<NativeOcrHost {...handlers} />);
  return { ...handlers, webViewProps: mockRenderWebView.mock.lastCall?.[0] };
}

beforeEach(() => mockUseAssets.mockReturnValue([[{ localUri: PAGE_URI }], undefined]));

test('loads the bundled page and allows no remote origin', async () => {
  const { webViewProps } = await renderHost();

  expect(webViewProps).toMatchObject({
    source: { uri: PAGE_URI },
    originWhitelist: ['file://*'],
    allowFileAccess: true,
  });
});

test('sends an image and returns its reading once the page has loaded', async () => {
  const { onReady, webViewProps } = await renderHost();
  mockPostMessage.mockImplementation((message: string) => {
    const response = { requestId: JSON.parse(message).requestId, reading: { status: 'partial' } };
    webViewProps.onMessage({ nativeEvent: { data: JSON.stringify(response) } });
  });

  webViewProps.onLoad();

  expect(await onReady.mock.lastCall[0].recognizeImage('data:')).toEqual({ status: 'partial' });
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports a failure on %s',
  async (eventName) => {
    const { onError, webViewProps } = await renderHost();

    webViewProps[eventName]();

    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('reports a page asset that cannot be copied', async () => {
  mockUseAssets.mockReturnValue([undefined, new Error('disk full')]);

  const { onError } = await renderHost();

  expect(onError).toHaveBeenCalledTimes(1);
});
