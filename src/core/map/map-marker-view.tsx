import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RADII, SPACING } from '../theme/tokens';
import { FONT_FAMILIES } from '../theme/typography';
import type { MapMarker } from './map-canvas-props';
import { MAP_WHITE } from './map-palette';

const DIAMETERS = { small: 27, medium: 33, large: 40 } as const;
const POINTER_SIZE = 10;

/** A marker's icon in a circle, or in a pill with its label. */
export function MapMarkerView({ marker }: { readonly marker: MapMarker }): ReactElement {
  const { icon: Icon, color, iconColor = MAP_WHITE, size = 'medium', label, bearing } = marker;
  const diameter = DIAMETERS[size];
  return (
    <View style={styles.frame}>
      {typeof bearing === 'number' && !label && (
        <View style={[styles.pointerFrame, { transform: [{ rotate: `${bearing}deg` }] }]}>
          <View style={[styles.pointer, { backgroundColor: color }]} />
        </View>
      )}
      <View
        style={[
          styles.body,
          { minWidth: diameter, height: diameter, backgroundColor: color },
          label ? styles.labelledBody : null,
        ]}
      >
        <Icon size={Math.round(diameter / 2)} color={iconColor} strokeWidth={2.3} />
        {label ? (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, { color: iconColor }]}
          >
            {label}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A native marker clips to its own size, so the frame has room for the shadow and the pointer.
  frame: { padding: SPACING.sm },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2.5,
    borderColor: MAP_WHITE,
    boxShadow: '0px 1px 5px rgba(0, 0, 0, 0.3)',
  },
  labelledBody: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13 },
  pointerFrame: { position: 'absolute', inset: 0, alignItems: 'center' },
  pointer: {
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginTop: 3,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
