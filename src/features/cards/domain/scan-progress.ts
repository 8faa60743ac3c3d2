import type { CardReading } from '@/core/device/card-scanner';

/** Number of photos in one scan. The scan fails if they confirm no number. */
export const CAPTURES_PER_SCAN = 4;
export const MAX_FAILED_SCAN_COUNT = 3;

type ScanHint = 'aim' | 'hold-still' | Exclude<CardReading['status'], 'recognized'>;

export type ScanProgress =
  | { readonly status: 'scanning'; readonly failedScanCount: number; readonly hint: ScanHint }
  | { readonly status: 'confirmed'; readonly number: string }
  | { readonly status: 'failed' };

/** Card numbers have no check digit, so only a second capture can confirm a reading. */
function findConfirmedNumber(readings: readonly CardReading[]): string | undefined {
  return readings
    .flatMap((reading) => (reading.status === 'recognized' ? [reading.number] : []))
    .find((number, index, numbers) => numbers.indexOf(number) < index);
}

/**
 * Returns the hint to show. A failure hint changes only once per scan, so that speech output can
 * finish it.
 */
function getScanHint(readings: readonly CardReading[], scanStartIndex: number): ScanHint {
  const statuses = readings.map((reading) => reading.status);
  const previousStatus = statuses[scanStartIndex - 1] ?? 'aim';
  return previousStatus === 'recognized' || statuses.includes('recognized', scanStartIndex)
    ? 'hold-still'
    : previousStatus;
}

export function getScanProgress(readings: readonly CardReading[]): ScanProgress {
  const number = findConfirmedNumber(readings);
  if (number !== undefined) return { status: 'confirmed', number };
  const failedScanCount = Math.floor(readings.length / CAPTURES_PER_SCAN);
  if (failedScanCount >= MAX_FAILED_SCAN_COUNT) return { status: 'failed' };
  const hint = getScanHint(readings, failedScanCount * CAPTURES_PER_SCAN);
  return { status: 'scanning', failedScanCount, hint };
}
