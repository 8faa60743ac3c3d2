import assert from 'node:assert/strict';
import { test } from 'node:test';

import { completeSteps, mapInSteps, memoizeSteps } from './steps.ts';

test('mapInSteps maps itemsPerStep items in each step', () => {
  const mappedItems: number[] = [];
  const steps = mapInSteps([1, 2, 3], (item) => mappedItems.push(item) * 10, 2);
  steps.next();
  assert.deepEqual(mappedItems, [1, 2]);
  assert.deepEqual(completeSteps(steps), [10, 20, 30]);
});

test('memoizeSteps resumes abandoned steps and computes the value once', () => {
  const mappedItems: number[] = [];
  const loadValue = memoizeSteps(() => mapInSteps([1, 2, 3], (item) => mappedItems.push(item)));
  loadValue().next();
  assert.equal(completeSteps(loadValue()), completeSteps(loadValue()));
  assert.deepEqual(mappedItems, [1, 2, 3]);
});

test('memoizeSteps starts again after a step has thrown', () => {
  const texts = ['invalid', '1'];
  const loadValue = memoizeSteps(() => mapInSteps([texts.shift() ?? ''], JSON.parse));
  assert.throws(() => completeSteps(loadValue()), SyntaxError);
  assert.deepEqual(completeSteps(loadValue()), [1]);
});
