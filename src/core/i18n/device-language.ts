import { type Language, languageSchema } from '@ochava/contract';
import { getLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';

import type { Settings } from '../settings/settings';

/**
 * Returns the device's first preferred language that the app supports, or English if there is none.
 */
function getDeviceLanguage(): Language {
  const languages = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return languages.find((language) => language !== undefined) ?? 'en';
}

export function applyLanguageSetting(i18n: I18n, setting: Settings['language']): void {
  const language = setting === 'system' ? getDeviceLanguage() : setting;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Returns the region of the device's preferred Spanish, such as "AR" for es-AR. */
export function getDeviceSpanishRegion(): string | null {
  const locale = getLocales().find(({ languageCode }) => languageCode === 'es');
  if (!locale) return null;
  // Phones that offer only "Spanish (Latin America)" state the country as their region.
  const { languageRegionCode, regionCode } = locale;
  return languageRegionCode && languageRegionCode !== '419' ? languageRegionCode : regionCode;
}
