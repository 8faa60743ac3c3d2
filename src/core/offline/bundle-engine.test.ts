import { toWallClock } from '@ochava/contract';
import { CITY_FORMAT_VERSION } from '@ochava/engine/city/city-file.ts';
import { encodeSections } from '@ochava/engine/city/section-file.ts';

import { FAKE_CITY } from '../../../dev/fakes/fake-city';
import { BundleEngine } from './bundle-engine';

test('opening a bundle registers its offset transitions for a zone that Intl lacks', () => {
  const timeZone = 'Test/Unlisted';
  const offsetTransitions = [
    { startsAt: '2026-01-01T00:00:00.000Z', offsetMin: -360 },
    { startsAt: '2026-03-08T08:00:00.000Z', offsetMin: -300 },
  ];

  new BundleEngine(
    encodeSections({ city: { ...FAKE_CITY, timeZone, offsetTransitions } }, CITY_FORMAT_VERSION),
  );

  const hours = ['2026-03-08T07:59:00Z', '2026-03-08T08:00:00Z'].map((instant) =>
    toWallClock(new Date(instant), timeZone).getUTCHours(),
  );
  expect(hours).toEqual([1, 3]);
});
