/** Returns the most widely used language of `countryCode`, as an ISO 639 code. */
export function getCountryLanguage(countryCode: string): string {
  return new Intl.Locale('und', { region: countryCode }).maximize().language;
}
