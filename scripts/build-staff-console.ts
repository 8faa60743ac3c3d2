// This file is the entry point of `npm run build:staff`. The server serves its output at `/staff`.
import { join } from 'node:path';

import { build } from 'esbuild';

await build({
  absWorkingDir: join(import.meta.dirname, '../staff'),
  entryPoints: {
    index: 'src/index.html',
    main: 'src/main.tsx',
    icon: '../assets/images/icon.png',
    'map-worker': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  },
  outdir: 'dist',
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2023',
  loader: { '.html': 'copy', '.png': 'copy', '.woff2': 'file' },
  logLevel: 'warning',
});
