export const fares = {
  title: 'Fares',
  otherFares: 'Other fares',
  free: 'Free',
  transfers: {
    title_one: '{{count}} free transfer',
    title_other: '{{count}} free transfers',
    message: 'Within {{duration}} of paying the fare',
  },
  currencyNote: 'Fares of {{city}}, in {{currency}}',
  empty: { title: 'No fares yet', message: 'The city has not published its fares.' },
};
