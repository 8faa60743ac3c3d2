import { memoize } from '@formatjs/fast-memoize';
import type { City, Language } from '@ochava/contract';
import type { i18n as I18n, TFunction } from 'i18next';

import { getLanguage } from './create-i18n';
import { createTimeFormatters, type TimeFormatters } from './time-formatters';

/** Messages and value formats in one language. The `Spoken` variants are for speech and screen readers. */
export interface Formatters extends TimeFormatters {
  readonly t: TFunction;
  readonly language: Language;
  /** "$8,450" or "$2.25" */
  readonly formatMoney: (amount: number) => string;
  /** "minus 1.50 US dollars" */
  readonly formatSpokenMoney: (amount: number) => string;
  /** "180 m" or "1.2 km" */
  readonly formatDistance: (distanceM: number) => string;
  readonly formatSpokenDistance: (distanceM: number) => string;
  /** "21 min" or "1 h 5 min" */
  readonly formatDuration: (minutes: number) => string;
  readonly formatSpokenDuration: (minutes: number) => string;
  /** "120, 134 and 153" */
  readonly formatList: (items: readonly string[]) => string;
}

type UnitStyle = 'short' | 'spoken';
type CityFormats = Pick<City, 'timeZone' | 'currency' | 'countryCode'>;

/** The result is memoized, because constructing an `Intl.NumberFormat` is much slower than using one. */
const getNumberFormat = memoize(
  (locale: string, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export function createFormatters(
  i18n: I18n,
  city: CityFormats,
  language = getLanguage(i18n),
): Formatters {
  const t = i18n.getFixedT(language);
  const locale = `${language}-${city.countryCode}`;

  function formatAbsoluteAmount(amount: number, currencyDisplay: 'narrowSymbol' | 'name'): string {
    const fractionOptions = Number.isInteger(amount) ? { minimumFractionDigits: 0 } : {};
    return getNumberFormat(locale, {
      style: 'currency',
      currency: city.currency,
      currencyDisplay,
      ...fractionOptions,
    }).format(Math.abs(amount));
  }

  function formatDistance(distanceM: number, style: UnitStyle): string {
    const meters = Math.max(10, Math.round(distanceM / 10) * 10);
    if (meters < 1000) return t(`units.${style}.meters`, { count: meters });
    const count = Math.round(distanceM / 100) / 10;
    return t(`units.${style}.kilometers`, {
      count,
      value: getNumberFormat(locale, {}).format(count),
    });
  }

  function formatDuration(totalMinutes: number, style: UnitStyle): string {
    const hoursText = t(`units.${style}.hours`, { count: Math.floor(totalMinutes / 60) });
    const minutesText = t(`units.${style}.minutes`, { count: totalMinutes % 60 });
    if (totalMinutes < 60) return minutesText;
    return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  return {
    ...createTimeFormatters(t, city.timeZone),
    t,
    language,
    formatMoney: (amount) => (amount < 0 ? '-' : '') + formatAbsoluteAmount(amount, 'narrowSymbol'),
    formatSpokenMoney: (amount) => {
      const value = formatAbsoluteAmount(amount, 'name');
      return amount < 0 ? t('units.negativeAmount', { value }) : value;
    },
    formatDistance: (distanceM) => formatDistance(distanceM, 'short'),
    formatSpokenDistance: (distanceM) => formatDistance(distanceM, 'spoken'),
    formatDuration: (minutes) => formatDuration(minutes, 'short'),
    formatSpokenDuration: (minutes) => formatDuration(minutes, 'spoken'),
    formatList: (items) =>
      items.length < 2
        ? items.join('')
        : t('units.list', { leadingItems: items.slice(0, -1).join(', '), lastItem: items.at(-1) }),
  };
}
