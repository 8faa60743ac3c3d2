import { parseVoiceCommand } from './parse-voice-command';

test.each([
  ['en', 'I parked here', { kind: 'parkCar', place: null }],
  ['en', 'remember where I parked', { kind: 'parkCar', place: null }],
  ['en', 'I parked my car on Oak Street', { kind: 'parkCar', place: 'Oak Street' }],
  ['en', 'I parked here for two hours', { kind: 'partial', command: { kind: 'parkCar' } }],
  ['en', 'do you remember where I parked', { kind: 'parkedCar' }],
  ['en', 'I parked somewhere and got lost', { kind: 'parkedCar' }],
  ['en', 'walk me back to my car', { kind: 'planTrip', destination: 'car', mode: 'walk' }],
  ['en', 'take me to my car by bus', { kind: 'planTrip', destination: 'car', mode: 'bus' }],
  ['en', 'take me to the car wash', { kind: 'planTrip', destination: 'car wash', mode: null }],
  ['es', 'estacioné acá', { kind: 'parkCar', place: null }],
  ['es', 'acá dejé el auto', { kind: 'parkCar', place: null }],
  ['es', 'dejé el auto en Córdoba 1200', { kind: 'parkCar', place: 'Córdoba 1200' }],
  ['es', 'dónde dejé el auto', { kind: 'parkedCar' }],
  ['es', 'puedo dejar el auto acá', { kind: 'parkingRate' }],
  ['es', 'quiero volver al auto', { kind: 'planTrip', destination: 'auto', mode: 'walk' }],
] as const)('parses the parking command %s "%s"', (language, transcript, expectedCommand) => {
  expect(parseVoiceCommand([transcript], language)).toMatchObject(expectedCommand);
});

test.each([
  ['en', 'start a tour', { kind: 'startTour', name: null }],
  ['en', 'I want to do the bike tour', { kind: 'startTour', name: 'bike' }],
  ['en', 'start tour one', { kind: 'startTour', name: 'one' }],
  ['es', 'iniciá el primer paseo', { kind: 'startTour', name: 'primer' }],
  ['en', 'do you have a tour', { kind: 'tours' }],
  ['en', 'go to the next point', { kind: 'tripStatus' }],
  ['en', 'skip this place', { kind: 'skipTourPlace' }],
  ['en', 'please skip the next place', { kind: 'skipTourPlace' }],
  ['es', 'saltear este lugar', { kind: 'skipTourPlace' }],
  ['es', 'omití este lugar, por favor', { kind: 'skipTourPlace' }],
  ['en', 'stop the tour', { kind: 'endGuidance' }],
  ['es', 'empezá el paseo del río', { kind: 'startTour', name: 'río' }],
  ['es', 'siguiente lugar', { kind: 'tripStatus' }],
  ['es', 'próximo punto de recarga', { kind: 'nearest' }],
  ['es', 'terminar el paseo', { kind: 'endGuidance' }],
  ['es', 'cómo voy para el Paseo del Siglo', { kind: 'planTrip' }],
] as const)('parses the tour command %s "%s"', (language, transcript, expectedCommand) => {
  expect(parseVoiceCommand([transcript], language)).toMatchObject(expectedCommand);
});

test.each([
  ['en', "don't skip this place"],
  ['en', 'does the 120 skip this stop'],
  ['en', 'skip the museum'],
  ['es', 'no saltees este lugar'],
  ['es', 'Salta'],
] as const)('%s "%s" skips no place', (language, transcript) => {
  expect(parseVoiceCommand([transcript], language).kind).not.toBe('skipTourPlace');
});
