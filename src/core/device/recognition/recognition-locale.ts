import type { Language } from '@ochava/contract';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { RecognitionSupport } from '../voice';

/** Fallback locales for a device region that the recognizer lacks. Both platforms support them. */
const DEFAULT_LOCALES: Readonly<Record<Language, string>> = { en: 'en-US', es: 'es-US' };

interface RecognitionLocale {
  readonly locale: string;
  readonly support: RecognitionSupport;
}

function listDeviceLocales(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

function selectLocale(language: Language, locales: readonly string[]): string | undefined {
  const languageLocales = locales.filter((locale) => locale.startsWith(`${language}-`));
  const preferredLocales = [...listDeviceLocales(), DEFAULT_LOCALES[language]];
  return preferredLocales.find((locale) => languageLocales.includes(locale)) ?? languageLocales[0];
}

/**
 * iOS reports every supported locale as installed, and confirms on-device support for the device's
 * locale only. Android below 13 reports no locale.
 */
function filterOnDeviceLocales(installedLocales: readonly string[]): readonly string[] {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return [];
  const [deviceLocale] = listDeviceLocales();
  return Platform.OS === 'ios'
    ? installedLocales.filter((locale) => locale === deviceLocale)
    : installedLocales;
}

export async function findRecognitionLocale(language: Language): Promise<RecognitionLocale> {
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales(
    {},
  ).catch(() => ({ locales: [], installedLocales: [] }));

  const onDeviceLocale = selectLocale(language, filterOnDeviceLocales(installedLocales));
  if (onDeviceLocale) return { locale: onDeviceLocale, support: 'onDevice' };

  const supportedLocale = selectLocale(language, locales);
  if (supportedLocale)
    return {
      locale: supportedLocale,
      support: Platform.OS === 'ios' ? 'onlineOnly' : 'downloadable',
    };

  return {
    locale: selectLocale(language, listDeviceLocales()) ?? DEFAULT_LOCALES[language],
    support: ExpoSpeechRecognitionModule.isRecognitionAvailable() ? 'onlineOnly' : 'none',
  };
}
