import type { BikeStation } from '@ochava/contract';
import type { z } from 'zod';

import { describeFeedError, type DownloadFeed } from '../../core/feed-poller.ts';
import {
  discoveryFileSchema,
  pickByLanguage,
  stationInformationFileSchema,
  stationStatusFileSchema,
  systemInformationFileSchema,
  vehicleTypesFileSchema,
} from './gbfs-files.ts';
import { mergeStations } from './merge-stations.ts';

const MAX_CACHE_MS = 3_600_000;

interface GbfsOptions {
  readonly discoveryUrl: string;
  /** The preferred language of station names. */
  readonly language: string;
}

export interface GbfsSnapshot {
  readonly stations: BikeStation[];
  readonly ttlMs: number;
}

interface FileRequest {
  readonly name: string;
  /** The file's URL, or undefined if the discovery file does not list `name`. */
  readonly url: string | undefined;
  readonly download: DownloadFeed;
}

async function loadFile<File>(
  schema: z.ZodType<File>,
  { name, url, download }: FileRequest,
): Promise<File> {
  if (url === undefined) throw new Error(`gbfs.json lists no ${name} feed`);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(await download(url))));
  } catch (cause) {
    throw new Error(`${name}.json: ${describeFeedError(cause)}`, { cause });
  }
}

/** Returns a loader that caches a file for its `ttl`, and for longer while downloads fail. */
function createCachedFileLoader<File extends { readonly ttl: number }>(
  schema: z.ZodType<File>,
): (request: FileRequest) => Promise<File> {
  let cachedFile: File | undefined;
  let expiresAtMs = 0;

  return async (request) => {
    if (cachedFile && Date.now() < expiresAtMs) return cachedFile;
    try {
      cachedFile = await loadFile(schema, request);
      expiresAtMs = Date.now() + Math.min(cachedFile.ttl * 1000, MAX_CACHE_MS);
    } catch (error) {
      if (!cachedFile) throw error;
    }
    return cachedFile;
  };
}

/** Each call of the returned function downloads `station_status`, and any other file that expired. */
export function createGbfsLoader({
  discoveryUrl,
  language,
}: GbfsOptions): (download: DownloadFeed) => Promise<GbfsSnapshot> {
  const loadDiscovery = createCachedFileLoader(discoveryFileSchema);
  const loadInformation = createCachedFileLoader(stationInformationFileSchema);
  const loadSystem = createCachedFileLoader(systemInformationFileSchema);
  const loadVehicleTypes = createCachedFileLoader(vehicleTypesFileSchema);

  return async (download) => {
    const discovery = await loadDiscovery({ name: 'gbfs', url: discoveryUrl, download });
    const feeds = pickByLanguage(discovery.data, language)?.feeds ?? [];
    const createRequest = (name: string): FileRequest => {
      const feed = feeds.find((candidate) => candidate.name === name);
      return { name, url: feed && URL.parse(feed.url, discoveryUrl)?.href, download };
    };

    const [information, status, vehicleTypes, system] = await Promise.all([
      loadInformation(createRequest('station_information')),
      loadFile(stationStatusFileSchema, createRequest('station_status')),
      // Without this optional file, every vehicle is a bike.
      loadVehicleTypes(createRequest('vehicle_types')).catch(() => undefined),
      // This file only supplies the sign-up links.
      loadSystem(createRequest('system_information')).catch(() => undefined),
    ]);
    const stations = mergeStations({
      stationInformation: information.data.stations,
      stationStatuses: status.data.stations,
      vehicleTypes: vehicleTypes?.data.vehicle_types ?? [],
      system: system?.data ?? {},
      publishedAtMs: Math.min(status.last_updated ?? Infinity, Date.now()),
      language,
    });
    return { stations, ttlMs: status.ttl * 1000 };
  };
}
