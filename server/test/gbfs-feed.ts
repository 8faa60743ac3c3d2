import { createGbfsLoader } from '../src/features/bikes/gbfs-client.ts';

export const PUBLISHED_AT = '2025-03-01T12:00:00.000Z';
export const PUBLISHED_AT_S = Date.parse(PUBLISHED_AT) / 1000;
export const FEEDS = ['station_information', 'station_status', 'vehicle_types'].map((name) => ({
  name,
  url: `http://localhost/${name}`,
}));
export const INFORMATION = { station_id: '1', name: 'Plaza', lat: 10, lon: 20, capacity: 12 };
export const STATUS = {
  station_id: '1',
  num_bikes_available: 5,
  num_docks_available: 7,
  is_installed: true,
  is_renting: true,
  is_returning: true,
  last_reported: PUBLISHED_AT_S,
};
export const EXPECTED_STATION = {
  id: '1',
  name: 'Plaza',
  lat: 10,
  lon: 20,
  bikes: 5,
  docks: 7,
  capacity: 12,
  isRenting: true,
  isReturning: true,
  updatedAt: PUBLISHED_AT,
};
export const CLOSED = { bikes: 0, docks: 0, isRenting: false, isReturning: false };

export function createFile(data: unknown) {
  return { last_updated: PUBLISHED_AT_S, ttl: 60, data };
}

/** An in-memory GBFS 2.3 feed whose `files` a test may replace. */
export function createFeed(
  stationInformation: unknown[] = [INFORMATION],
  statuses: unknown[] = [STATUS],
) {
  const files: Record<string, unknown> = {
    gbfs: createFile({ en: { feeds: FEEDS } }),
    station_information: createFile({ stations: stationInformation }),
    station_status: createFile({ stations: statuses }),
    vehicle_types: createFile({
      vehicle_types: [{ vehicle_type_id: 's', form_factor: 'scooter' }],
    }),
  };
  const downloadedNames: string[] = [];
  const loadSnapshot = createGbfsLoader({ discoveryUrl: 'http://localhost/gbfs', language: 'es' });
  const pollFeed = () =>
    loadSnapshot(async (url) => {
      const name = new URL(url).pathname.slice(1);
      downloadedNames.push(name);
      if (!files[name]) throw new Error('HTTP status 404');
      return Buffer.from(
        typeof files[name] === 'string' ? files[name] : JSON.stringify(files[name]),
      );
    });
  return { files, downloadedNames, pollFeed };
}
