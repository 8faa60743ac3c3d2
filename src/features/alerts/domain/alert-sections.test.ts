import { buildAlert, getInstantIn } from '../../../../dev/fakes/fake-builders';
import { groupAlerts } from './alert-sections';

/** Formats each section as "<name>: <alert ids>". */
function formatSections(alerts, favoriteLineIds = []) {
  return groupAlerts(alerts, new Set(favoriteLineIds), new Date()).map(
    (section) => `${section.name}: ${section.alerts.map(({ id }) => id)}`,
  );
}

test('active alerts on favorite lines form the first section', () => {
  const alerts = [buildAlert({ id: 'a' }), buildAlert({ id: 'b', lineIds: ['107'] })];

  expect(formatSections(alerts, ['107'])).toEqual(['favorite: b', 'otherActive: a']);
});

test('active cuts precede active detours', () => {
  const alerts = [buildAlert({ id: 'detour', kind: 'detour' }), buildAlert({ id: 'cut' })];

  expect(formatSections(alerts)).toEqual(['active: cut,detour']);
});

test('upcoming alerts are sorted by favorite line, then by start', () => {
  const alerts = [
    buildAlert({ id: 'later', start: getInstantIn(20) }),
    buildAlert({ id: 'sooner', start: getInstantIn(10) }),
    buildAlert({ id: 'favorite', start: getInstantIn(30), lineIds: ['107'] }),
  ];

  expect(formatSections(alerts, ['107'])).toEqual(['upcoming: favorite,sooner,later']);
});

test('an ended alert is in no section', () => {
  expect(formatSections([buildAlert({ end: getInstantIn(-1) })])).toEqual([]);
});
