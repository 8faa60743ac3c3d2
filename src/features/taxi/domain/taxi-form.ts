import { TAXI_NOTE_MAX_LENGTH } from '@ochava/contract';
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { z } from 'zod';

export interface TaxiForm {
  readonly phone: string;
  readonly note: string;
}

/** Parses `text` to E.164, as a number of the first of `countryCodes` in which it is valid. */
function parsePhone(text: string, countryCodes: readonly string[]): string | undefined {
  for (const defaultCountry of countryCodes.filter((code) => isSupportedCountry(code))) {
    const phone = parsePhoneNumberFromString(text, { defaultCountry });
    if (phone?.isValid() && phone.countryCallingCode === getCountryCallingCode(defaultCountry))
      return phone.number;
  }
  return undefined;
}

/**
 * Formats an E.164 `phone` in national format if it belongs to `countryCode`, otherwise in
 * international format.
 */
export function formatPhone(phone: string, countryCode: string): string {
  const parsedPhone = parsePhoneNumberFromString(phone);
  return (
    parsedPhone?.format(parsedPhone.country === countryCode ? 'NATIONAL' : 'INTERNATIONAL') ?? phone
  );
}

export function createTaxiFormSchema(
  countryCodes: readonly string[],
): z.ZodType<TaxiForm, TaxiForm> {
  return z.object({
    phone: z
      .string()
      .transform((text) => parsePhone(text, countryCodes))
      .pipe(z.string()),
    note: z.string().trim().max(TAXI_NOTE_MAX_LENGTH),
  });
}
