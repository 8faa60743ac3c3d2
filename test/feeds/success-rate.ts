import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';

const MAX_LISTED_FAILURE_COUNT = 12;

/** Returns at most `maxCount` evenly spaced items. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % step === 0);
}

/** Prints the share of `cases` that pass and some that do not, and fails below `minRate`. */
export function assertSuccessRate(
  context: TestContext,
  cases: readonly { readonly label: string; readonly isPassed: boolean }[],
  minRate: number,
): void {
  const failures = cases.filter(({ isPassed }) => !isPassed).map(({ label }) => label);
  const rate = 1 - failures.length / cases.length;
  const summary = `${(rate * 100).toFixed(1)}% of ${cases.length}`;
  const examples = sampleEvenly(failures, MAX_LISTED_FAILURE_COUNT).join('; ');
  context.diagnostic(examples ? `${summary}. Failures include: ${examples}` : summary);
  assert.ok(rate >= minRate, `${summary} is below ${minRate * 100}%`);
}
