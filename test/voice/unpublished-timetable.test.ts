import { createTestServices } from '../support/test-services';
import { runDialogue } from './voice-rider';

/** The fake timetable ends on December 31, 2099. */
const LAST_PUBLISHED_DAY = new Date('2099-12-31T18:00:00Z');

test.each(['first bus tomorrow at stop 4512', 'first 120 tomorrow'])(
  '"%s" says that the day has no published timetable',
  async (sentence) => {
    const services = createTestServices({ now: LAST_PUBLISHED_DAY });

    const { reply } = await runDialogue([sentence], services);

    expect(reply).toMatch(/The city has not published a timetable for that day\.$/);
  },
);

test.each(['next bus at stop 4512', 'when is the 120 coming'])(
  '"%s" says that the timetable has ended',
  async (sentence) => {
    const services = createTestServices();
    const { transitApi } = services;
    const getArrivals = transitApi.getArrivals.bind(transitApi);
    transitApi.records.arrivals = [];
    transitApi.getArrivals = (stopId) =>
      getArrivals(stopId).map((response) => ({ ...response, isUnpublished: true }));

    const { reply } = await runDialogue([sentence], services);

    expect(reply).toMatch(/not published/);
  },
);
