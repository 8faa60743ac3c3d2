export const recharge = {
  title: 'Recharge points',
  summary_one: '{{count}} point · {{openCount}} open now',
  summary_other: '{{count}} points · {{openCount}} open now',
  openNow: 'Open now',
  notOpenLegend: 'Closed or unknown',
  walkThere: 'Walk there',
  planTrip: 'Plan a trip here',
  straightDistance: '{{distance}} in a straight line',
  noWalk: 'We found no way to walk there',
  noStepFreeWalk: 'We found no step-free way to walk there',
  backToList: 'Back to the list',
  locationDenied: 'Move the map to list the points in another area.',
  noneOpen: {
    title: 'Nothing is open right now',
    message: 'See all the points to find out when they open.',
    action: 'Show all',
  },
  empty: {
    title: 'No recharge points yet',
    message: 'The city has not published where to recharge.',
  },
};
