import { type Language, languageSchema } from '@ochava/contract';
import { getLocales } from 'expo-localization';

/**
 * Returns the device's first preferred language that the app supports, or English if there is none.
 */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}
