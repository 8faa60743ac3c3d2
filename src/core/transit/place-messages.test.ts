import { labelInexactPlace } from './place-messages';

const PLACE = {
  id: 'a',
  name: 'Mitre 6550',
  kind: 'address',
  category: null,
  detail: null,
  lat: 0,
  lon: 0,
};
const t = (key, values) => [key, ...Object.values(values)].join('|');

test('labelInexactPlace marks the name of an approximate address', () => {
  expect(labelInexactPlace(t, { ...PLACE, isApproximate: true })).toEqual({
    ...PLACE,
    name: 'places.approximateName|Mitre 6550',
  });
});

test('a street names the number that was not found', () => {
  const { name } = labelInexactPlace(t, { ...PLACE, name: 'Mitre', unmatchedNumber: '9000' });

  expect(name).toBe('places.unmatchedNumberName|Mitre|9000');
});

test('a labelled place is not labelled again', () => {
  const labelledPlace = labelInexactPlace(t, { ...PLACE, isApproximate: true });

  expect(labelInexactPlace(t, labelledPlace)).toEqual(labelledPlace);
});
