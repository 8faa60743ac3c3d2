/**
 * A computation in which each `yield` ends a step. Between steps, a phone renders and may abandon
 * the computation, so a step must leave every cache consistent. Keep hot loops in plain functions.
 */
export type Steps<Value> = Generator<void, Value, void>;

/** Runs all steps without a pause. */
export function completeSteps<Value>(steps: Steps<Value>): Value {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Calls `runRange` for consecutive index ranges that cover 0 to `count`, one in each step. */
export function* runRangesInSteps(
  count: number,
  countPerStep: number,
  runRange: (start: number, end: number) => void,
): Steps<void> {
  for (let start = 0; start < count; start += countPerStep) {
    runRange(start, Math.min(start + countPerStep, count));
    yield;
  }
}

/** Like `items.map(mapItem)`, with `itemsPerStep` items in each step. */
export function* mapInSteps<Item, Value>(
  items: readonly Item[],
  mapItem: (item: Item) => Value,
  itemsPerStep = 1,
): Steps<Value[]> {
  const values: Value[] = [];
  yield* runRangesInSteps(items.length, itemsPerStep, (start, end) =>
    values.push(...items.slice(start, end).map((item) => mapItem(item))),
  );
  return values;
}

/** Computes a value once. A caller resumes the steps that an earlier caller abandoned. */
export function memoizeSteps<Value>(createSteps: () => Steps<Value>): () => Steps<Value> {
  let suspendedSteps: Steps<Value> | undefined;
  let result: IteratorResult<void, Value> | undefined;
  return function* () {
    while (!result?.done) {
      const steps = suspendedSteps ?? createSteps();
      // A generator that has thrown cannot resume, so it is kept only after a successful step.
      suspendedSteps = undefined;
      result = steps.next();
      suspendedSteps = steps;
      yield;
    }
    return result.value;
  };
}
