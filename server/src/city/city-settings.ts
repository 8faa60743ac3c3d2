import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { citySchema, fareRulesSchema, fareSchema, pointSchema } from '@ochava/contract';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

import { CityInputError, createUnreadableFileError } from './city-input-error.ts';
import { parseJsonFile } from './parse-json-file.ts';

export const SETTINGS_FILE_NAME = 'city.json';

/** Every object is strict, because a misspelled optional key would otherwise be dropped. */
const citySettingsSchema = citySchema
  .omit({ timeZone: true, offsetTransitions: true, bounds: true })
  .extend({
    countryCode: z
      .string()
      .refine((code) => isSupportedCountry(code), 'expected an ISO 3166-1 alpha-2 code'),
    currency: z
      .string()
      .refine(
        (code) => Intl.supportedValuesOf('currency').includes(code),
        'expected an ISO 4217 code',
      ),
    center: pointSchema.strict(),
    holidays: z.array(z.iso.date()).min(1).optional(),
    fareRules: fareRulesSchema.strict(),
    fares: z.array(fareSchema.strict()).min(1),
  })
  .strict()
  .superRefine(({ fares, fareRules }, context) => {
    const fareIds = fares.map(({ id }) => id);
    fareIds.forEach((input, index) => {
      if (fareIds.indexOf(input) === index) return;
      context.addIssue({
        code: 'custom',
        path: ['fares', index, 'id'],
        input,
        message: 'expected a unique id',
      });
    });
    const fareReferences = [
      { path: ['busFareId'], input: fareRules.busFareId },
      { path: ['bikeFareId'], input: fareRules.bikeFareId },
      ...Object.entries(fareRules.lineFareIds ?? {}).map(([lineId, input]) => ({
        path: ['lineFareIds', lineId],
        input,
      })),
    ];
    for (const { path, input } of fareReferences) {
      if (input === undefined || fareIds.includes(input)) continue;
      context.addIssue({
        code: 'custom',
        path: ['fareRules', ...path],
        input,
        message: 'expected the id of a fare',
      });
    }
  });
export type CitySettings = z.infer<typeof citySettingsSchema>;

export async function readCitySettings(cityDirectory: string): Promise<CitySettings> {
  const content = await readFile(join(cityDirectory, SETTINGS_FILE_NAME)).catch(
    (cause: unknown) => {
      throw createUnreadableFileError(SETTINGS_FILE_NAME, cause);
    },
  );
  const json = parseJsonFile(SETTINGS_FILE_NAME, content);
  const result = citySettingsSchema.safeParse(json, { reportInput: true });
  if (result.success) return result.data;

  const unknownKeyIssue = result.error.issues.find((issue) => issue.code === 'unrecognized_keys');
  if (unknownKeyIssue) {
    throw new CityInputError({
      fileName: SETTINGS_FILE_NAME,
      field: [...unknownKeyIssue.path, unknownKeyIssue.keys[0]].join('.'),
      problem: 'is an unknown key; check its spelling and case, or remove it',
    });
  }

  const [issue] = result.error.issues;
  throw new CityInputError({
    fileName: SETTINGS_FILE_NAME,
    field: issue?.path.join('.'),
    value: issue?.input,
    problem: `is invalid (${issue?.message})`,
  });
}
