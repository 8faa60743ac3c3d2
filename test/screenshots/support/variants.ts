import { type Language, languageSchema } from '@ochava/contract';
import { z } from 'zod';

export interface Variant {
  readonly name: string;
  readonly colorScheme: 'light' | 'dark';
  readonly language: Language;
  readonly viewport: { readonly width: number; readonly height: number };
  readonly fontScale: number;
}

/**
 * The defaults cover every pair of theme, language and width, with 200% text in Spanish at 320
 * wide.
 */
const DEFAULT_VARIANT_NAMES = 'light-en-390,dark-es-390,dark-en-320,light-es-320-200';

const VIEWPORTS = { '390': { width: 390, height: 844 }, '320': { width: 320, height: 693 } };

const namePartsSchema = z.tuple([
  z.enum(['light', 'dark']),
  languageSchema,
  z.enum(['390', '320']),
  z.literal('200').optional(),
]);

/** Returns the comma-separated variants of `SCREENSHOT_VARIANTS`, or the default ones. */
export function readVariants(): Variant[] {
  return (process.env.SCREENSHOT_VARIANTS || DEFAULT_VARIANT_NAMES).split(',').map(parseVariant);
}

function parseVariant(name: string): Variant {
  const { data: parts } = namePartsSchema.safeParse(name.split('-'));
  if (!parts)
    throw new Error(`SCREENSHOT_VARIANTS: "${name}" is not (light|dark)-(en|es)-(390|320)[-200]`);
  const [colorScheme, language, width, textPercent = '100'] = parts;
  return {
    name,
    colorScheme,
    language,
    viewport: VIEWPORTS[width],
    fontScale: Number(textPercent) / 100,
  };
}
