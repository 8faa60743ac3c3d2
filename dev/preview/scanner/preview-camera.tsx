import { type ReactElement, useEffect, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraPreviewProps, Photo } from '@/core/device/card-scanner';
import { formatCardNumber } from '@/features/cards/domain/number-format';

import { TEST_CARDS } from '../../seed/test-cards';
import { type CardDesign, drawCardPhoto, type Shot } from './draw-card-photo';

const PHOTO_SIZE = { width: 1080, height: 1920 };

const SAMPLE_CARD: CardDesign = {
  printedNumber: formatCardNumber(TEST_CARDS.healthy.number),
  numberFont: '62px monospace',
  numberBaselineY: 370,
  inkColor: '#F4F8F5',
  gradientColors: ['#12824F', '#0A4730'],
};

const SAMPLE_SHOT: Shot = {
  tableColor: '#6F5B47',
  cardWidthRatio: 0.68,
  rotationDegrees: -2,
  shear: 0.01,
  offset: [0, 0],
  blurRadius: 0.8,
  brightness: 0.9,
  glareOpacity: 0.12,
  glareCenter: [0.65, 0.42],
};

function drawSamplePhoto(isTorchOn: boolean): Photo {
  const shot = isTorchOn ? { ...SAMPLE_SHOT, brightness: 1.15, glareOpacity: 0.35 } : SAMPLE_SHOT;
  const { canvas } = drawCardPhoto(PHOTO_SIZE, SAMPLE_CARD, shot);
  return { ...PHOTO_SIZE, uri: canvas.toDataURL('image/jpeg') };
}

/** A simulated camera that always returns a photo of `TEST_CARDS.healthy`. */
export function PreviewCamera({ isTorchOn, onReady }: CameraPreviewProps): ReactElement {
  const photo = useMemo(() => drawSamplePhoto(isTorchOn), [isTorchOn]);

  useEffect(() => {
    onReady({ takePhoto: async () => photo });
  }, [onReady, photo]);

  return <Image aria-hidden source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />;
}
