import type { Coordinate, Place, Point } from '@ochava/contract';

interface GazetteerEntry extends Point {
  readonly id: string;
  readonly name: string;
  /** Other names that people search for. */
  readonly aliases: readonly string[];
  /** From 0, for a corner shop or an alley, to 1, for a national monument or the main avenue. */
  readonly prominence: number;
}

export interface GazetteerPlace extends GazetteerEntry {
  readonly category: Place['category'];
  readonly streetName: string | null;
}

export interface HouseNumber extends Point {
  readonly number: number;
}

export interface StreetCrossing extends Point {
  /** The id of the other street. */
  readonly streetId: string;
}

/** Connected or nearby ways of one name. Its point is near the middle of the street. */
export interface GazetteerStreet extends GazetteerEntry {
  readonly lines: readonly (readonly Coordinate[])[];
  /** In ascending order. */
  readonly houseNumbers: readonly HouseNumber[];
  readonly crossings: readonly StreetCrossing[];
}

/** What place search knows about a city, apart from its stops. */
export interface Gazetteer {
  readonly places: readonly GazetteerPlace[];
  readonly streets: readonly GazetteerStreet[];
}

export interface StreetLine<Street = GazetteerStreet> {
  readonly street: Street;
  readonly coordinates: readonly Coordinate[];
}

export function listStreetLines<Street extends GazetteerStreet>(
  streets: readonly Street[],
): StreetLine<Street>[] {
  return streets.flatMap((street) => street.lines.map((coordinates) => ({ street, coordinates })));
}
