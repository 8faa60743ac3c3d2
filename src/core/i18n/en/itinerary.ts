export const itinerary = {
  start: {
    resume: 'Continue guidance',
    anyway: 'Start this trip anyway',
    replaceTitle: 'Replace your current trip?',
    replaceMessage: 'Guidance to {{destination}} will end, and its alarms will be removed.',
    replace: 'Start the new trip',
    keep: 'Keep the current trip',
    tooEarlyTitle: 'It is too early for guidance',
    tooEarlyMessage: 'Departure: {{time}}. You can start guidance an hour before.',
  },
};
