import { type ComponentType, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { DisplayMetricsContext } from '@/core/device/display-metrics';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** A narrower window is treated as the phone itself. */
const MIN_FRAMED_WINDOW_WIDTH = 500;

/**
 * Sizes the page's body as a phone. The transform keeps dialogs, which have fixed positions, inside it.
 * A browser has no system text size, so `fontScale` zooms every text and input element instead.
 */
export function installPhoneFrame(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `
    body :is([dir="auto"], input, textarea) { zoom: ${fontScale}; }
    body * { scrollbar-width: none; }
    @media (min-width: ${MIN_FRAMED_WINDOW_WIDTH}px) {
      html { display: flex; align-items: center; justify-content: center; gap: 40px; overflow: hidden; background: #D9DEDB; }
      body { flex: none; width: ${PHONE_WIDTH}px; max-height: ${PHONE_HEIGHT}px; border-radius: 44px; transform: translateZ(0); box-shadow: 0 20px 60px #10181433; }
    }`;
  document.head.append(style);
}

export function createPhoneMetricsProvider(fontScale: number): ComponentType<PropsWithChildren> {
  return function PhoneMetricsProvider({ children }: PropsWithChildren): ReactNode {
    const { width, height } = useWindowDimensions();
    const metrics = useMemo(() => {
      const size =
        width < MIN_FRAMED_WINDOW_WIDTH
          ? { width, height }
          : { width: PHONE_WIDTH, height: Math.min(height, PHONE_HEIGHT) };
      return { ...size, fontScale, insets: PHONE_INSETS };
    }, [width, height]);
    return <DisplayMetricsContext value={metrics}>{children}</DisplayMetricsContext>;
  };
}
