import { runDialogue } from './voice-rider';

const START_TRIP = ['take me to the museum', 'start guidance'];

test('"how many stops are left" counts the stops of the ride before boarding', async () => {
  const { reply } = await runDialogue([...START_TRIP, 'how many stops are left']);

  expect(reply).toMatch(/On line 120 you ride 2 stops, to Independence Park\./);
});

test('"when will I arrive" states the estimate', async () => {
  const { reply } = await runDialogue([...START_TRIP, 'when will I arrive']);

  expect(reply).toMatch(/You should reach Maritime Museum at \d+:\d\d, in \d+\sminutes\.$/);
});

test.each(['how long', 'when is the bus coming'])('"%s" is about the trip', async (sentence) => {
  const { reply } = await runDialogue([...START_TRIP, sentence]);

  expect(reply).toMatch(/line 120 .* You should reach Maritime Museum/);
});

test('a disrupted trip has no estimate', async () => {
  const { saySentence, runtime } = await runDialogue(START_TRIP);
  await runtime.trips.guidanceService.store.saveState(({ guidance }) => ({
    guidance: guidance && { ...guidance, disruptions: [{ kind: 'cancelled', legIndex: 1 }] },
  }));

  expect(await saySentence('when will I arrive')).not.toMatch(/You should reach/);
});
