import { listFareTypes } from './fare-type';

test('listFareTypes omits passes, the bike fare and the fares of single lines', () => {
  const fareRules = { busFareId: 'standard', bikeFareId: 'bike', lineFareIds: { S1: 'shuttle' } };
  const amounts = { student: 1, standard: 2, pass: 60, bike: 1, shuttle: 1 };
  const fares = Object.entries(amounts).map(([id, amount]) => ({ id, amount }));

  expect(listFareTypes({ fareRules }, fares).map(({ id }) => id)).toEqual(['standard', 'student']);
});
