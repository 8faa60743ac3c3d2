import { type ComponentType, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { DisplayMetricsContext } from '@/core/device/display-metrics';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** A narrower window is treated as the phone itself. */
const MIN_FRAMED_WINDOW_WIDTH = 500;

const MAX_TAP_DISTANCE = 8;

/** A mouse drag ends in a click, whereas a phone cancels the press when a gesture starts. */
function suppressClickAfterDrag(): void {
  let start = { clientX: 0, clientY: 0 };
  window.addEventListener('pointerdown', (event) => (start = event), true);
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
      if (isPointerClick && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    true,
  );
}

/**
 * Sizes the page's body as a phone. The transform keeps dialogs, which have fixed positions, inside it.
 * A browser has no system text size, so `fontScale` zooms every text and input element instead.
 */
export function installPhoneFrame(fontScale: number): void {
  const style = document.createElement('style');
  style.textContent = `
    body :is([dir="auto"], input, textarea) { zoom: ${fontScale}; }
    body :is([data-testid="map-canvas"] [dir="auto"], [data-testid="map-credit"][dir="auto"]) { zoom: 1; }
    svg { flex-shrink: 0; }
    body * { scrollbar-width: none; }
    @media (min-width: ${MIN_FRAMED_WINDOW_WIDTH}px) {
      html { display: flex; align-items: center; justify-content: center; gap: 40px; overflow: hidden; background: #D9DEDB; }
      body { flex: none; width: ${PHONE_WIDTH}px; max-height: ${PHONE_HEIGHT}px; border-radius: 44px; transform: translateZ(0); box-shadow: 0 20px 60px #10181433; }
    }`;
  document.head.append(style);
  suppressClickAfterDrag();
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
