import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { CARD_GRADIENTS, type CardGradientName, ON_CARD_COLOR } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { buildCutCornerPath } from './cut-corner-path';

const MAX_CUT = 44;
const CUT_TO_HEIGHT_RATIO = 0.23;
const RING_RADIUS_RATIOS = [0.78, 0.46];

interface TransitCardSurfaceProps extends ViewProps {
  readonly gradient?: CardGradientName;
}

/** A view whose background is a transit card: a gradient with a cut corner. Its content uses `ON_CARD_COLOR`. */
export function TransitCardSurface({
  gradient = 'green',
  children,
  ...viewProps
}: TransitCardSurfaceProps): ReactNode {
  const id = useId();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [startColor, endColor] = CARD_GRADIENTS[gradient];
  const cut = Math.min(MAX_CUT, height * CUT_TO_HEIGHT_RATIO);
  const outlinePath = buildCutCornerPath({ width, height, radius: RADII.card, cut });

  return (
    <View
      // View flattening would remove this stacking context and draw the background behind those of
      // its ancestors.
      collapsable={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...viewProps}
    >
      {/* The outline needs the measured size, so the first frame has a plain background. */}
      <View aria-hidden style={[styles.background, width === 0 && { backgroundColor: startColor }]}>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={`${id}fill`} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
            <ClipPath id={`${id}outline`}>
              <Path d={outlinePath} />
            </ClipPath>
          </Defs>
          <Path d={outlinePath} fill={`url(#${id}fill)`} />
          <G clipPath={`url(#${id}outline)`} fill={ON_CARD_COLOR} fillOpacity={0.055}>
            {RING_RADIUS_RATIOS.map((ratio) => (
              <Circle key={ratio} cx={width} cy={height} r={Math.min(width, height) * ratio} />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: RADII.card },
});
