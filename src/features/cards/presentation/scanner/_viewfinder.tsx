import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppCore } from '@/core/app-core';
import type { Camera, CardRecognizer } from '@/core/device/card-scanner';
import { useDisplayMetrics } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useHardwareBack } from '@/core/navigation/use-hardware-back';
import { ThemeContext, THEMES } from '@/core/theme/theme';

import { GuideFrame } from './_guide-frame';
import { ViewfinderControls } from './_viewfinder-controls';
import { useAutomaticCapture } from './use-automatic-capture';
import { useSpokenText } from './use-spoken-text';

interface ViewfinderProps {
  readonly onNumberConfirmed: (number: string) => void;
  readonly onScansFailed: () => void;
  readonly onError: () => void;
  readonly onTypeNumber: () => void;
  readonly onClose: () => void;
}

export function Viewfinder({
  onNumberConfirmed,
  onScansFailed,
  onError,
  onTypeNumber,
  onClose,
}: ViewfinderProps): ReactNode {
  const { t } = useFormatters();
  const { CameraPreview, OcrHost } = useAppCore();
  const { width, height } = useDisplayMetrics();
  const previewSize = useMemo(() => ({ width, height }), [width, height]);
  const [camera, setCamera] = useState<Camera>();
  const [recognizer, setRecognizer] = useState<CardRecognizer>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const progress = useAutomaticCapture({ camera, recognizer, previewSize, onError });

  const reportOutcome = useEffectEvent(() => {
    if (progress.status === 'confirmed') onNumberConfirmed(progress.number);
    if (progress.status === 'failed') onScansFailed();
  });
  useEffect(() => reportOutcome(), [progress.status]);

  const scan = progress.status === 'scanning' ? progress : null;
  const hintText = scan ? t(`cards.scan.hints.${scan.hint}`) : '';
  useSpokenText(hintText);
  useHardwareBack(onClose);

  return (
    <ThemeContext value={THEMES.dark}>
      <StatusBar style="light" />
      <View style={styles.screen}>
        <OcrHost onReady={setRecognizer} onError={onError} />
        <CameraPreview isTorchOn={isTorchOn} onReady={setCamera} onError={onError} />
        <GuideFrame previewSize={previewSize} isNumberRecognized={scan?.hint === 'hold-still'} />
        <ViewfinderControls
          hintText={hintText}
          failedScanCount={scan?.failedScanCount ?? 0}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          onTypeNumber={onTypeNumber}
          onClose={onClose}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: THEMES.dark.colors.background },
});
