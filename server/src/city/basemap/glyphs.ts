import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { BASEMAP_FONTS } from '@ochava/contract';
import fontnik from 'fontnik';

const GLYPHS_PER_RANGE = 256;

/** One character of each range that the app's own labels use: digits, Latin letters, currencies. */
const APP_LABEL_SAMPLE = '0ł€';

const FONT_URLS = {
  [BASEMAP_FONTS.medium]: import.meta
    .resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  [BASEMAP_FONTS.bold]: import.meta.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

const renderRange = promisify(fontnik.range);

function listRangeStarts(labels: readonly string[]): number[] {
  const text = [APP_LABEL_SAMPLE, ...new Set(labels)].join('');
  const rangeStarts = new Set<number>();
  // The style shows district names in upper case.
  for (const character of text + text.toUpperCase()) {
    const codeUnit = character.charCodeAt(0);
    rangeStarts.add(codeUnit - (codeUnit % GLYPHS_PER_RANGE));
  }
  return [...rangeStarts];
}

/** Writes every glyph range that `labels` use: MapLibre Native draws no tile that lacks one. */
export async function writeGlyphs(labels: readonly string[], directory: string): Promise<void> {
  const rangeStarts = listRangeStarts(labels);
  for (const [fontName, fontUrl] of Object.entries(FONT_URLS)) {
    const font = await readFile(new URL(fontUrl));
    await mkdir(join(directory, fontName), { recursive: true });
    await Promise.all(
      rangeStarts.map(async (start) => {
        const end = start + GLYPHS_PER_RANGE - 1;
        const glyphs = await renderRange({ font, start, end });
        await writeFile(join(directory, fontName, `${start}-${end}.pbf`), glyphs);
      }),
    );
  }
}
