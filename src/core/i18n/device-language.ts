import { type Language, languageSchema } from '@ochava/contract';
import { getLocales } from 'expo-localization';

/** The first of the device's preferred languages that the app speaks, otherwise English. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}
