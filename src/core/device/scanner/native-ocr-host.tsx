import { useAssets } from 'expo-asset';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import ocrPageAsset from '../../../../assets/ocr/card-ocr.html';
import type { OcrHostProps } from '../card-scanner';
import { createOcrClient, type OcrClient } from './ocr-client';

export function NativeOcrHost({ onReady, onError }: OcrHostProps): ReactElement | null {
  const [assets, assetError] = useAssets(ocrPageAsset);
  const webViewRef = useRef<WebView<object>>(null);
  const clientRef = useRef<OcrClient>(null);

  useEffect(() => {
    if (assetError !== undefined) onError();
  }, [assetError, onError]);

  function handleLoad(): void {
    clientRef.current = createOcrClient((message) => webViewRef.current?.postMessage(message));
    onReady(clientRef.current);
  }

  const pageUri = assets?.[0]?.localUri;
  if (!pageUri) return null;

  return (
    <View aria-hidden style={styles.container}>
      <WebView<object>
        ref={webViewRef}
        source={{ uri: pageUri }}
        originWhitelist={['file://*']}
        allowFileAccess
        onLoad={handleLoad}
        onMessage={({ nativeEvent }) => clientRef.current?.receiveMessage(nativeEvent.data)}
        onError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Transparent rather than `display: 'none'`, which would leave the native view unmounted.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
