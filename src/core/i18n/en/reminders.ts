export const reminders = {
  heading: 'Reminders to leave',
  set: 'Remind me to leave',
  remove: 'Remove reminder',
  leaveAt: 'Leave at {{time}}',
  leaveAt_named: 'Leave at {{time}} for {{destination}}',
  boarding: '{{line}} leaves {{stop}} at {{time}}.',
  withoutVehicle: 'Open the trip to see the way.',
  cancelledTitle: 'Your trip has changed',
  cancelled: '{{line}} will not stop at {{stop}} at {{time}}. Look for another way.',
  openHint: 'Opens the trip or the stop',
  delete: 'Delete reminder: {{title}}',
  offer: {
    title: 'Remind you when to leave?',
    message: 'The stop is a walk of {{duration}} from here. To catch it, leave at {{time}}.',
    decline: 'Only the alarm',
  },
  result: {
    set: 'Reminder set. {{title}}.',
    deleted: 'Reminder removed.',
    tooLate: 'It is already time to leave.',
    notificationsDenied: 'Reminders need notifications. Allow them in your phone’s settings.',
  },
};
