/** Returns the route that opens a reminder's trip or stop, as a string that a notification holds. */
export function getReminderUrl(reminderId: string): string {
  return `/plan/reminder?id=${encodeURIComponent(reminderId)}`;
}
