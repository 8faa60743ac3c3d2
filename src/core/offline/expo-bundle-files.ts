import { CITY_BUNDLE_PATH } from '@ochava/contract';
import { Directory, File, Paths } from 'expo-file-system';

import { buildUrl } from '../api/http-client';
import type { BundleFiles } from './bundle-files';

/** The system may empty the cache directory at any time, so the bundle is a document. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'city-bundles');
  directory.create({ idempotent: true });
  return directory;
}

function openFile(fileName: string): File {
  return new File(openDirectory(), fileName);
}

export function createExpoBundleFiles(apiBaseUrl: string): BundleFiles {
  const url = buildUrl(apiBaseUrl, { path: CITY_BUNDLE_PATH });
  return {
    // Both platforms request gzip and decompress it in native code.
    downloadBundle: async (fileName, { signal, onProgress }) => {
      await File.downloadFileAsync(url, openFile(fileName), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    hashFile: async (fileName) => openFile(fileName).digest('SHA-256'),
    readFile: async (fileName) => openFile(fileName).bytes(),
    deleteFilesExcept: async (fileName) => {
      for (const entry of openDirectory().list()) if (entry.name !== fileName) entry.delete();
    },
  };
}
