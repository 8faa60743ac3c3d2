import { buildFavorite } from '../support/build-favorite';
import { createTestServices, seedStore } from '../support/test-services';
import { createVoiceRider } from './voice-rider';

const HOME = { id: 'home', kind: 'home', label: '', name: '12 Oak Street', lat: 41.5, lon: -90.5 };
const GYM = { ...HOME, id: 'gym', kind: 'other', label: 'Gym', name: '3 Dock Road' };

/** Says `transcripts` in order, and resolves to the last reply and the ids and labels that remain. */
async function runDialogue(transcripts: readonly string[]) {
  const services = createTestServices();
  seedStore(services, 'saved-places', { places: [HOME, GYM] });
  seedStore(services, 'favorite-stops', { favorites: [buildFavorite('4514', 'School')] });
  const { runtime, saySentence } = await createVoiceRider(services);
  let reply = '';
  for (const transcript of transcripts) reply = await saySentence(transcript);
  const { savedPlaceStore, favoriteStopStore } = runtime.stores;
  const remainingItems = [
    ...savedPlaceStore.getState().places.map(({ id }) => id),
    ...favoriteStopStore.getState().favorites.map(({ label }) => label),
  ];
  return { reply, remainingItems };
}

test('lists the saved places and the favorite stops', async () => {
  const { reply } = await runDialogue(['what are my saved places']);

  expect(reply).toMatch(/stops\. Home, 12 Oak Street\. Gym, 3 Dock Road\. School, .*Stop 4514\.$/);
});

test('names the item before it deletes', async () => {
  const { reply } = await runDialogue(['delete my house']);

  expect(reply).toBe('Delete Home, 12 Oak Street? Say yes or no.');
});

test.each([
  [
    ['delete home', 'yes'],
    ['gym', 'School'],
  ],
  [
    ['delete the gym', 'yes, delete it'],
    ['home', 'School'],
  ],
  [
    ['remove stop 4514 from my favorites', 'yes'],
    ['home', 'gym'],
  ],
  [
    ['delete a saved place', 'two', 'yes'],
    ['home', 'School'],
  ],
])('%j deletes one item', async (transcripts, expectedItems) => {
  const { remainingItems } = await runDialogue(transcripts);

  expect(remainingItems).toEqual(expectedItems);
});

test.each([
  [['delete home', 'no']],
  [['delete work', 'yes']],
  [['delete home', 'yes, delete the gym']],
])('%j deletes nothing', async (transcripts) => {
  const { remainingItems } = await runDialogue(transcripts);

  expect(remainingItems).toEqual(['home', 'gym', 'School']);
});
