export const tours = {
  title: 'Tours',
  placeCount_one: '{{count}} place',
  placeCount_other: '{{count}} places',
  duration: { walk: '{{duration}} on foot', bike: '{{duration}} by bike' },
  start: 'Start tour',
  progress: 'Place {{number}} of {{total}}',
  readText: 'Read aloud',
  spokenEnd: 'This is the end of the tour.',
  noRoute: 'This tour has no street route. Choose a place to plan a trip there.',
  hasStairs: 'This route has stairs',
  replace: {
    title: 'Replace your current trip?',
    message: 'Guidance to {{destination}} will end.',
  },
  errors: {
    noLocation: {
      title: 'Your location is not available',
      message: 'A guided tour needs it. Check that location is on and allowed for Ochava.',
    },
    tooFar: {
      title: 'You are far from the start',
      message: 'Get there first, then start the tour.',
    },
    noRouteToStart: {
      title: 'No route to the start was found',
      message: 'Get there first, then start the tour.',
    },
  },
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
