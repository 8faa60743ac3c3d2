import { useEffect, useState } from 'react';

import { useAppCore } from '@/core/app-core';
import type { CaptureOptions, CardReading } from '@/core/device/card-scanner';

import { getScanProgress, type ScanProgress } from '../../domain/scan-progress';

/** Delay between captures, which lets the camera refocus and the rider follow a hint. */
const CAPTURE_DELAY_MS = 800;

interface AutomaticCaptureOptions extends Partial<CaptureOptions> {
  readonly onError: () => void;
}

/** Once every option is set, captures until a number is confirmed or the last scan has failed. */
export function useAutomaticCapture({
  camera,
  recognizer,
  previewSize,
  onError,
}: AutomaticCaptureOptions): ScanProgress {
  const { cardScanner } = useAppCore();
  const [readings, setReadings] = useState<readonly CardReading[]>([]);
  const progress = getScanProgress(readings);
  const isScanning = progress.status === 'scanning';

  useEffect(() => {
    if (!isScanning || !camera || !recognizer || !previewSize) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      try {
        const reading = await cardScanner.readCard({ camera, recognizer, previewSize });
        if (isCurrent) setReadings([...readings, reading]);
      } catch {
        if (isCurrent) onError();
      }
    }, CAPTURE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [cardScanner, camera, recognizer, previewSize, onError, isScanning, readings]);

  return progress;
}
