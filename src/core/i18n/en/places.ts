export const places = {
  searchLabel: 'Place, address or stop',
  currentLocation: 'Current location',
  chooseOnMap: 'Choose on the map',
  suggested: 'Popular places',
  noMatchTitle: 'No places found',
  noMatchMessage: 'Try a street and number, two streets that cross, or a stop number.',
  approximateName: '{{name}} (approximate location)',
  unmatchedNumberName: '{{name}} (number {{number}} not found)',
  pointOnMap: 'Point on the map',
  moveMap: 'Move the map to place the pin',
  usePoint: 'Use this point',
};
