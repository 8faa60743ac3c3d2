import { CITY_BUNDLE_PATH } from '@ochava/contract';

import { buildUrl, type HttpClientOptions } from '@/core/api/http-client';
import type { BundleFiles } from '@/core/offline/bundle-files';

/** The browser's Cache Storage holds the files, because `localStorage` is limited to 5 MB. */
function openCache(): Promise<Cache> {
  return caches.open('city-bundles');
}

async function readBuffer(fileName: string): Promise<ArrayBuffer> {
  const response = await (await openCache()).match(`/${fileName}`);
  if (!response) throw new Error(`File ${fileName} does not exist`);
  return response.arrayBuffer();
}

export function createPreviewBundleFiles({
  baseUrl,
  fetchResponse,
}: HttpClientOptions): BundleFiles {
  return {
    downloadBundle: async (fileName, { signal, onProgress }) => {
      const url = buildUrl(baseUrl, { path: CITY_BUNDLE_PATH });
      const { ok, status, body } = await fetchResponse(url, { signal });
      if (!ok || !body) throw new Error(`GET ${url} returned status ${status}`);

      let byteCount = 0;
      const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
        transform: (chunk, controller) => {
          onProgress((byteCount += chunk.length));
          controller.enqueue(chunk);
        },
      });
      await (await openCache()).put(`/${fileName}`, new Response(body.pipeThrough(byteCounter)));
    },
    hashFile: async (fileName) => {
      const digest = await crypto.subtle.digest('SHA-256', await readBuffer(fileName));
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    readFile: async (fileName) => new Uint8Array(await readBuffer(fileName)),
    deleteFilesExcept: async (fileName) => {
      const cache = await openCache();
      const requests = (await cache.keys()).filter(({ url }) => !url.endsWith(`/${fileName}`));
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
  };
}
