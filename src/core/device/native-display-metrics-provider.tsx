import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DisplayMetricsContext } from './display-metrics';

export function NativeDisplayMetricsProvider({ children }: PropsWithChildren): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const metrics = useMemo(
    () => ({ width, height, fontScale, insets }),
    [width, height, fontScale, insets],
  );
  return <DisplayMetricsContext value={metrics}>{children}</DisplayMetricsContext>;
}
