export const recharge = {
  title: 'Recharge points',
  summary_one: '{{count}} point · {{openCount}} open now',
  summary_other: '{{count}} points · {{openCount}} open now',
  openNow: 'Open now',
  notOpenLegend: 'Closed or unknown',
  walkThere: 'Walk there',
  planTrip: 'Plan a trip here',
  straightDistance: '{{distance}} in a straight line',
  fromLocation: '{{walk}} from your location',
  noWalk: 'We found no way to walk there',
  noStepFreeWalk: 'We found no step-free way to walk there',
  backToList: 'Back to the list',
  locationDenied: 'Move the map to list the points in another area.',
  noneOpen: {
    title: 'No point is listed as open',
    message: 'They are closed, or their hours are unknown.',
    action: 'Show all',
  },
  empty: {
    title: 'No recharge points yet',
    message: 'The city has not published where to recharge.',
  },
};
