const minorUnitFactors = new Map<string, number>();

/** Returns the minor units per major unit of an ISO 4217 `currency`: 100 for USD, 1 for CLP. */
function getMinorUnitFactor(currency: string): number {
  let factor = minorUnitFactors.get(currency);
  if (factor === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    factor = 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2);
    minorUnitFactors.set(currency, factor);
  }
  return factor;
}

export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * getMinorUnitFactor(currency));
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / getMinorUnitFactor(currency);
}
