import { millisecondsInDay } from 'date-fns/constants';

import type { BalanceReading } from './card';

const CHART_PERIOD_MS = 14 * millisecondsInDay;

/** Both coordinates are from 0 to 1: `x` from the start to the end, `y` from the bottom up. */
export interface ChartPoint {
  readonly x: number;
  readonly y: number;
}

export interface BalanceChart {
  readonly start: Date;
  /** The corners of the step line. */
  readonly points: readonly ChartPoint[];
  readonly lowestBalance: number;
  readonly highestBalance: number;
}

/**
 * Covers the 14 days before `end`, the time of the last balance, or less if `readings` start later.
 * Returns null if the balance did not change in that period.
 */
export function buildBalanceChart(
  readings: readonly BalanceReading[],
  end: Date,
): BalanceChart | null {
  const steps = readings.map(({ balance, balanceAt }) => ({
    balance,
    timeMs: Date.parse(balanceAt),
  }));
  const timesMs = steps.map(({ timeMs }) => timeMs);
  const endMs = Math.max(end.getTime(), ...timesMs);
  const startMs = Math.max(endMs - CHART_PERIOD_MS, Math.min(...timesMs));
  const visibleSteps = steps.slice(timesMs.findLastIndex((timeMs) => timeMs <= startMs));
  if (visibleSteps.length < 2) return null;

  const balances = visibleSteps.map(({ balance }) => balance);
  const lowestBalance = Math.min(...balances);
  const highestBalance = Math.max(...balances);
  const baseline = Math.min(0, lowestBalance);
  const getX = (timeMs: number): number => Math.max(0, (timeMs - startMs) / (endMs - startMs));
  const points = visibleSteps.flatMap(({ balance, timeMs }, index) => {
    const y = (balance - baseline) / (highestBalance - baseline);
    return [
      { x: getX(timeMs), y },
      { x: getX(visibleSteps[index + 1]?.timeMs ?? endMs), y },
    ];
  });
  return { start: new Date(startMs), points, lowestBalance, highestBalance };
}
