import { offsetPoint } from '@ochava/contract';

import { countRideStops } from './ride-stops';

const createStop = (northM) => offsetPoint({ lat: 41.5, lon: -90.5 }, { northM, eastM: 0 });

test.each([
  ['each of three separate stops', [300, 600], 3],
  ['a corner that the feed lists twice once', [300, 307, 600], 3],
  ['no second entry of the boarding corner', [7, 300, 600], 3],
  ['the alighting corner once', [300, 600, 893], 3],
])('a ride of 900 m counts %s', (_title, distancesM, expectedCount) => {
  const ride = {
    from: createStop(0),
    intermediateStops: distancesM.map(createStop),
    to: createStop(900),
  };

  expect(countRideStops(ride)).toBe(expectedCount);
});
