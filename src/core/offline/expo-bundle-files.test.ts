import { Directory, File, Paths } from 'expo-file-system';

import { createExpoBundleFiles } from './expo-bundle-files';

const bundleFiles = createExpoBundleFiles('https://transit.example/');

test('downloadBundle writes GET /city/bundle to a document and reports its progress', async () => {
  const downloadSpy = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(undefined);
  const onProgress = jest.fn();

  await bundleFiles.downloadBundle('new', { signal: new AbortController().signal, onProgress });
  const [[url, file, options]] = downloadSpy.mock.calls;
  options.onProgress({ bytesWritten: 5, totalBytes: -1 });

  expect(url).toBe('https://transit.example/city/bundle');
  expect(file.uri).toBe(new File(Paths.document, 'city-bundles', 'new').uri);
  expect(onProgress).toHaveBeenCalledWith(5);
});

test('deleteFilesExcept keeps only the named file', async () => {
  const directory = new Directory(Paths.document, 'city-bundles');
  directory.create({ idempotent: true });
  for (const name of ['old', 'new']) new File(directory, name).create();

  await bundleFiles.deleteFilesExcept('new');

  expect(directory.list().map(({ name }) => name)).toEqual(['new']);
});
