import { type Point, toCoordinate } from '@ochava/contract';
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAppCore } from '../../app-core';
import { useDisplayMetrics, useIsLargeText } from '../../device/display-metrics';
import { useCurrentLocation } from '../../device/use-current-location';
import type { MapCanvasProps, MapFocus } from '../../map/map-canvas-props';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { BackButton } from '../back-button';
import { ICON_BUTTON_SIZE } from '../icon-button';
import { LocateButton } from './_locate-button';
import { MAP_CREDIT_HEIGHT, MapCredit } from './_map-credit';
import { Sheet } from './_sheet';
import type { SheetDetent } from './sheet-detents';
import { SheetScrollView } from './sheet-scroll-view';
import { useKeyedState } from './use-keyed-state';

const LARGE_TEXT_SHEET_RATIO = 0.62;

interface MapScreenProps extends PropsWithChildren {
  /** The rider's location is added to the scene unless it sets `userLocation`. */
  readonly map: Omit<MapCanvasProps, 'padding'>;
  /** The sheet's header, usually a `SheetHeader`. Dragging it moves the sheet. */
  readonly header: ReactNode;
  /** The main actions. They stay visible at every detent and text size. */
  readonly footer?: ReactNode;
  /**
   * Maximum resting height as a fraction of the window height. Shorter content reduces the resting
   * height.
   */
  readonly sheetRatio?: number;
  /**
   * False if the children render their own list on `SheetScrollView`. They then fill the sheet
   * without padding.
   */
  readonly isScrollable?: boolean;
  /** Raises the sheet to full height, for example when it starts to show search results. */
  readonly isExpanded?: boolean;
  /** The sheet returns to its resting height when this changes. Defaults to `map.focus.key`. */
  readonly sheetKey?: string;
  /** Replaces the default action of the on-screen back button and of Android's back button. */
  readonly onBack?: () => void;
  /** A floating control between the back button and `actions`. */
  readonly topControl?: ReactNode;
  /** Floating icon buttons, stacked above the location button. */
  readonly actions?: ReactNode;
  /** Replaces the whole row of floating buttons. */
  readonly topBar?: ReactNode;
  /** Floating content directly above the sheet, usually a `MapLegend`. */
  readonly legend?: ReactNode;
  /**
   * Content drawn at the centre of the map's visible area, which is the point that `onCameraIdle`
   * reports.
   */
  readonly centerOverlay?: ReactNode;
  /** Called when the location button centres the map on the rider. */
  readonly onLocate?: (location: Point) => void;
}

/** A full-screen map under floating round buttons and a draggable sheet. */
export function MapScreen(props: MapScreenProps): ReactNode {
  const { map, header, footer, sheetRatio = 0.55, isScrollable = true, children } = props;
  const { MapCanvas } = useAppCore();
  const { colors } = useTheme();
  const { height: windowHeight, insets } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const { location } = useCurrentLocation();
  const [topBarHeight, setTopBarHeight] = useState(ICON_BUTTON_SIZE);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const [legendHeight, setLegendHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const [chosenDetent, setChosenDetent] = useKeyedState<SheetDetent>(
    props.isExpanded ? 'expanded' : 'resting',
    `${props.sheetKey ?? map.focus.key} ${props.isExpanded}`,
  );
  const [riderFocus, setRiderFocus] = useKeyedState<MapFocus | null>(null, map.focus.key);

  const topBarOffset = insets.top + SPACING.sm;
  const top = topBarOffset + topBarHeight;
  const bottomInset = Math.max(insets.bottom, SPACING.lg);
  const expanded = windowHeight - top - MAP_CREDIT_HEIGHT - SPACING.md;
  const maxRestingHeight =
    windowHeight * (isLargeText ? Math.max(sheetRatio, LARGE_TEXT_SHEET_RATIO) : sheetRatio);
  const fittingHeight = isScrollable ? headerHeight + contentHeight + footerHeight : Infinity;
  const resting = Math.round(Math.min(expanded, maxRestingHeight, fittingHeight));
  const collapsed = Math.min(resting, headerHeight + Math.max(footerHeight, bottomInset));
  const detent = keyboardHeight > 0 ? 'expanded' : chosenDetent;
  const isHeaderScrolling = isScrollable && isLargeText;
  const isLegendVisible = detent === 'collapsed' || (detent === 'resting' && !isLargeText);

  const bottom = resting + (props.legend && !isLargeText ? legendHeight : 0);
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  const userLocation = useMemo(() => location && toCoordinate(location), [location]);

  function changeDetent(nextDetent: SheetDetent): void {
    if (nextDetent !== 'expanded') Keyboard.dismiss();
    setChosenDetent(nextDetent);
  }

  function focusRider(point: Point): void {
    setRiderFocus({ key: `rider ${Date.now()}`, coordinates: [toCoordinate(point)] });
    props.onLocate?.(point);
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={StyleSheet.absoluteFill}>
        <MapCanvas
          {...map}
          scene={{ userLocation, ...map.scene }}
          focus={riderFocus ?? map.focus}
          padding={padding}
        />
      </View>
      <View style={[styles.centerOverlay, padding]}>{props.centerOverlay}</View>

      <View style={[styles.topLayer, { top: topBarOffset }]}>
        {props.topBar ? (
          <View onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}>
            {props.topBar}
          </View>
        ) : (
          <View style={styles.buttonRow}>
            <BackButton onPress={props.onBack} />
            {props.topControl}
            <View style={styles.actions}>
              {props.actions}
              {detent !== 'expanded' && <LocateButton onLocate={focusRider} />}
            </View>
          </View>
        )}
      </View>

      <Sheet
        heights={{ collapsed, resting, expanded }}
        detent={detent}
        onDetentChange={changeDetent}
        expandedTop={windowHeight - expanded}
        accessory={
          <View style={styles.legendRow}>
            {isLegendVisible && (
              <View
                onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
                style={styles.legend}
              >
                {props.legend}
              </View>
            )}
            <MapCredit />
          </View>
        }
        header={!isHeaderScrolling && header}
        footer={
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={{ marginBottom: Math.max(0, keyboardHeight - bottomInset + SPACING.sm) }}
          >
            {footer && (
              <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
            )}
          </View>
        }
        onHeaderLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        {isScrollable ? (
          <SheetScrollView
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset }]}
          >
            {isHeaderScrolling && header}
            {children}
          </SheetScrollView>
        ) : (
          <View style={styles.list}>{children}</View>
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  centerOverlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  topLayer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
  buttonRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { width: ICON_BUTTON_SIZE, gap: SPACING.sm, pointerEvents: 'box-none' },
  legendRow: {
    flexDirection: 'row',
    // A credit that does not fit moves above the legend, which stays inside the camera's padding.
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  legend: { maxWidth: '100%' },
  list: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
