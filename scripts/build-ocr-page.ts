import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

export const OCR_PAGE_FILE_NAME = 'card-ocr.html';

/** The page can make no request, so a photo cannot leave it. Emscripten's bindings need `eval`. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; script-src 'unsafe-inline' 'unsafe-eval'";

/** Writes the card recognition page: one HTML file that contains Tesseract and its model. */
export async function buildOcrPage(outputDirectory: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, '../ocr-page/main.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    // These are the first browser versions with WebAssembly SIMD.
    target: ['safari16.4', 'chrome91'],
    loader: { '.wasm': 'binary', '.gz': 'binary' },
    define: { 'import.meta.url': 'location.href' },
  });
  const script = outputFiles.map((file) => file.text).join('');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    join(outputDirectory, OCR_PAGE_FILE_NAME),
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Card recognition</title>
<script>${script}</script>
</html>
`,
  );
}
