import { runSteps } from './run-steps';

function* runSlowSteps(completedSteps: number[]) {
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    jest.setSystemTime(Date.now() + 15);
    completedSteps.push(stepIndex);
    yield;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());

test('runSteps pauses at the end of a time slice', async () => {
  const completedSteps = [];

  const result = runSteps(runSlowSteps(completedSteps), () => false);

  expect(completedSteps).toEqual([0, 1]);
  await jest.runAllTimersAsync();
  expect(await result).toBe('result');
});

test('runSteps runs no step after a cancellation', async () => {
  const completedSteps = [];

  const result = runSteps(runSlowSteps(completedSteps), () => completedSteps.length > 0);
  await jest.runAllTimersAsync();

  expect([await result, completedSteps]).toEqual([undefined, [0, 1]]);
});
