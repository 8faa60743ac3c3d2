import { hash } from 'node:crypto';

import { type BundleManifest, bundleManifestSchema, CITY_BUNDLE_PATH } from '@ochava/contract';
import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';

import type { HttpServer } from '../../core/http-server.ts';
import { encodeBody, registerReferenceRoute, sendEncodedBody } from '../../core/reference-route.ts';

interface BundleDependencies {
  /** The content of `city.bin`. */
  readonly cityFileBytes: Buffer;
  readonly lastServiceDate: string;
}

export async function registerBundleRoutes(
  server: HttpServer,
  { cityFileBytes, lastServiceDate }: BundleDependencies,
): Promise<void> {
  const body = await encodeBody(cityFileBytes, 'application/octet-stream');
  const manifest: BundleManifest = {
    formatVersion: CITY_FORMAT_VERSION,
    sha256: hash('sha256', cityFileBytes),
    byteCount: cityFileBytes.length,
    downloadByteCount: body.gzippedBytes.length,
    lastServiceDate,
  };

  registerReferenceRoute(server, {
    url: `${CITY_BUNDLE_PATH}/manifest`,
    tag: 'City',
    summary: "Get the city bundle's format version, hash and size",
    schema: bundleManifestSchema,
    getBody: () => manifest,
  });

  server.get(
    CITY_BUNDLE_PATH,
    { schema: { tags: ['City'], summary: 'Download the timetable, streets and places' } },
    (request, reply) =>
      sendEncodedBody(request, reply.header('ochava-format-version', CITY_FORMAT_VERSION), body),
  );
}
