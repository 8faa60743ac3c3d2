import type { Bounds, Coordinate, Place, PlaceType, Point } from '@ochava/contract';
import QuickLRU from 'quick-lru';

import {
  type HouseNumber,
  type PackedCoordinates,
  type PackedHouseNumbers,
  unpackCoordinates,
  unpackHouseNumbers,
} from './packed-geometry.ts';

interface GazetteerEntry extends Point {
  readonly id: string;
  readonly name: string;
  /** Alternative names, such as an abbreviation or a translation. */
  readonly aliases: readonly string[];
  /** From 0, for a corner shop or an alley, to 1, for a national monument or the main avenue. */
  readonly prominence: number;
}

/** Its point is the entrance, if the place is an area. */
export interface GazetteerPlace extends GazetteerEntry {
  readonly category: Place['category'];
  /** The main type first: a bank with a cash machine has `bank` and `atm`. */
  readonly types: readonly PlaceType[];
  readonly streetName: string | null;
}

export interface StreetCrossing extends Point {
  /** The id of the other street. */
  readonly streetId: string;
}

/** Connected or nearby ways of one name. Its point is near the middle of the street. */
export interface GazetteerStreet extends GazetteerEntry {
  /**
   * The text between another street's name and this one in the name of an intersection, such as
   * " & ", " y " or " e ". The importer computes it, because Hermes has no `Intl.ListFormat`.
   */
  readonly conjunction: string;
  readonly lines: readonly PackedCoordinates[];
  /** Sorted by ascending `number`. */
  readonly houseNumbers: PackedHouseNumbers;
  readonly crossings: readonly StreetCrossing[];
}

/** Its point is the town's center. */
export interface GazetteerTown extends Point {
  readonly name: string;
  /** Lines that form closed rings. It is empty if the extract lacks the town's boundary. */
  readonly boundary: readonly (readonly Coordinate[])[];
  readonly bounds: Bounds;
}

/** The city's conventions, measured from its mapped addresses. */
export interface HouseNumbering {
  /** The typical distance from one house number to the next. */
  readonly spacingM: number;
  /** Whether "bis" numbers count away from 0 in the opposite direction. Otherwise "150 bis" is next to 150. */
  readonly isBisMirrored: boolean;
}

/** The named places and streets that place search indexes. Stops come from the timetable. */
export interface Gazetteer {
  readonly places: readonly GazetteerPlace[];
  readonly streets: readonly GazetteerStreet[];
  readonly towns: readonly GazetteerTown[];
  readonly numbering: HouseNumbering;
}

interface StreetGeometry {
  readonly lines: readonly (readonly Coordinate[])[];
  readonly houseNumbers: readonly HouseNumber[];
}

/** Each keystroke of an address examines about the same dozen streets. */
const geometriesByStreet = new QuickLRU<GazetteerStreet, StreetGeometry>({ maxSize: 32 });

export function getStreetGeometry(street: GazetteerStreet): StreetGeometry {
  const geometry = geometriesByStreet.get(street) ?? {
    lines: street.lines.map(unpackCoordinates),
    houseNumbers: unpackHouseNumbers(street.houseNumbers),
  };
  geometriesByStreet.set(street, geometry);
  return geometry;
}

export interface StreetLine<Street = GazetteerStreet> {
  readonly street: Street;
  readonly coordinates: readonly Coordinate[];
}

/** Each line unpacks its `coordinates` on access, so that an index of the lines keeps no copy. */
export function listStreetLines<Street extends Pick<GazetteerStreet, 'lines'>>(
  streets: readonly Street[],
): StreetLine<Street>[] {
  return streets.flatMap((street) =>
    street.lines.map((line) => ({
      street,
      get coordinates() {
        return unpackCoordinates(line);
      },
    })),
  );
}
