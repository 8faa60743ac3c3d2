// A city has hundreds of thousands of street points and house numbers. As objects they take five
// times the memory, and most of the time that a phone needs to load the gazetteer.
import type { Coordinate, Point } from '@ochava/contract';

/** Latitudes alternate with longitudes. */
export type PackedCoordinates = Float64Array;

export interface HouseNumber extends Point {
  /** Negative for a "bis" number if `HouseNumbering.isBisMirrored`. */
  readonly number: number;
}

export interface PackedHouseNumbers {
  readonly numbers: Float64Array;
  readonly coordinates: PackedCoordinates;
}

export function packCoordinates(coordinates: readonly Coordinate[]): PackedCoordinates {
  return new Float64Array(coordinates.flat());
}

export function unpackCoordinates(packed: PackedCoordinates): Coordinate[] {
  const coordinates: Coordinate[] = [];
  for (let offset = 0; offset < packed.length; offset += 2) {
    coordinates.push([packed[offset] ?? NaN, packed[offset + 1] ?? NaN]);
  }
  return coordinates;
}

export function packHouseNumbers(houseNumbers: readonly HouseNumber[]): PackedHouseNumbers {
  return {
    numbers: new Float64Array(houseNumbers.map(({ number }) => number)),
    coordinates: packCoordinates(houseNumbers.map(({ lat, lon }) => [lat, lon])),
  };
}

export function unpackHouseNumbers({ numbers, coordinates }: PackedHouseNumbers): HouseNumber[] {
  const houseNumbers: HouseNumber[] = [];
  for (let index = 0; index < numbers.length; index++) {
    houseNumbers.push({
      number: numbers[index] ?? 0,
      lat: coordinates[index * 2] ?? NaN,
      lon: coordinates[index * 2 + 1] ?? NaN,
    });
  }
  return houseNumbers;
}
