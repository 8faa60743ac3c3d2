export const tours = {
  title: 'Tours',
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  approximateLength: 'about {{distance}}',
  places: 'Along the way',
  placeNumber: 'Place {{number}}',
  planToPlaceHint: 'Plans a trip there',
  stops: 'Stops served',
  placeLegend: 'Place',
  stopLegend: 'Stop',
  planToStart: 'Plan trip to start',
  empty: {
    title: 'No tours yet',
    message: 'The city has not published any tours.',
    action: 'Plan your own trip',
  },
  missing: {
    title: 'Tour not found',
    message: 'The city may have removed it.',
    action: 'See all tours',
  },
};
