import type { Coordinate } from '@ochava/contract';
import type { LucideIcon } from 'lucide-react-native';

export type MapLinePattern = 'solid' | 'dashed' | 'dotted';

export interface MapLine {
  readonly id: string;
  readonly coordinates: readonly Coordinate[];
  readonly color: string;
  /** Defaults to `solid`. Detours are dashed and walks are dotted. */
  readonly pattern?: MapLinePattern;
  /** Width in points at street zoom. Defaults to 6. */
  readonly width?: number;
  /** Draws an outline that separates the line from the basemap. Defaults to true. */
  readonly hasCasing?: boolean;
  readonly isPressable?: boolean;
}

/** A translucent area with an outline. */
export interface MapPolygon {
  readonly id: string;
  readonly coordinates: readonly Coordinate[];
  readonly color: string;
  readonly label?: {
    readonly text: string;
    readonly coordinate: Coordinate;
    /** The label is hidden below this integer zoom level. */
    readonly minZoom: number;
  };
}

/** A circle that the map engine draws, so a scene can hold thousands. */
export interface MapPoint {
  readonly id: string;
  readonly coordinate: Coordinate;
  readonly color: string;
  /** Defaults to the casing colour of the theme. */
  readonly strokeColor?: string;
  /** Radius in points at street zoom. Defaults to 13 with a label and 5 without one. */
  readonly radius?: number;
  /** Text inside the circle. Up to 3 characters fit at the default `labelSize`. */
  readonly label?: string;
  /** Font size in points at street zoom. Defaults to the radius. */
  readonly labelSize?: number;
  /** Defaults to white. */
  readonly labelColor?: string;
  /** The point is hidden below this integer zoom level. */
  readonly minZoom?: number;
  /** The point is hidden from this integer zoom level on. */
  readonly maxZoom?: number;
  /** Below `minZoom`, draws a small dot, with `label` beside it if there is room. */
  readonly isDotBelowMinZoom?: boolean;
}

/** An icon in a circle, drawn as a React view above every layer. Use at most a few dozen. */
export interface MapMarker {
  readonly id: string;
  readonly coordinate: Coordinate;
  readonly icon: LucideIcon;
  readonly color: string;
  /** Defaults to white. */
  readonly iconColor?: string;
  /** Defaults to `medium`. */
  readonly size?: 'small' | 'medium' | 'large';
  /** Short text beside the icon, such as a vehicle's line. */
  readonly label?: string;
  /** Direction of travel in degrees clockwise from north, drawn as a pointer if there is no label. */
  readonly bearing?: number | null;
}

export interface MapFeatureReference {
  readonly kind: 'line' | 'polygon' | 'point' | 'marker';
  readonly id: string;
}

export interface MapClusterStyle {
  readonly color: string;
  readonly labelColor: string;
}

/**
 * What a map shows above the basemap; later array entries draw on top.
 * Memoize each array: a new one is sent to the map engine again.
 */
export interface MapScene {
  readonly polygons?: readonly MapPolygon[];
  readonly lines?: readonly MapLine[];
  readonly points?: readonly MapPoint[];
  /** If set, dense `points` merge into counted clusters that zoom in when pressed. */
  readonly clusterStyle?: MapClusterStyle;
  readonly markers?: readonly MapMarker[];
  readonly userLocation?: Coordinate | null;
  /** The line, polygon or point to emphasize. */
  readonly selection?: MapFeatureReference | null;
}

export interface MapFocus {
  /** The camera moves when this changes, so refreshed `coordinates` never interrupt a gesture. */
  readonly key: string;
  /** The camera centres on a single coordinate, and fits the bounds of several. */
  readonly coordinates: readonly Coordinate[];
  /** The zoom for one coordinate, and the upper limit for several. Defaults to 15.5 (a few blocks). */
  readonly zoom?: number;
}

/** The heights, in points, that the header and the sheet cover. */
export interface MapPadding {
  readonly top: number;
  readonly bottom: number;
}

/** The canvas fills its parent and is hidden from screen readers: pair it with a list. */
export interface MapCanvasProps {
  readonly scene: MapScene;
  readonly focus: MapFocus;
  /**
   * When the padding changes, the camera fits `focus` again, unless the user has moved the map
   * since `focus.key` changed.
   */
  readonly padding?: MapPadding;
  /** False disables every gesture, for a map inside a scrolling page. Defaults to true. */
  readonly isInteractive?: boolean;
  readonly onFeaturePress?: (feature: MapFeatureReference) => void;
  /** Called for a press that hits no feature. */
  readonly onMapPress?: (coordinate: Coordinate) => void;
  /** Called with the centre of the area inside `padding` when the user has finished moving the map. */
  readonly onCameraIdle?: (center: Coordinate) => void;
}
