import { METERS_PER_LATITUDE_DEGREE, type Point } from '@ochava/contract';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings/settings';
import { type Alarm, type AlarmTarget, createProximityAlarm } from '@/features/alarms/domain/alarm';

import { FAKE_STOPS } from '../../dev/fakes/fake-city';
import { seedStore, type TestServices } from '../support/test-services';

const { northHills, market, harbor, southTerminal, oakwood } = FAKE_STOPS;

/** Five stops other than Independence Park. */
export const STOPS_AT_ALARM_LIMIT = [
  northHills,
  harbor,
  southTerminal,
  oakwood,
  { ...market, id: 'remote', lat: 42 },
];

export function getPointNorthOf({ lat, lon }: Point, distanceM: number): Point {
  return { lat: lat + distanceM / METERS_PER_LATITUDE_DEGREE, lon };
}

export function seedStopAlarms(services: TestServices, stops: readonly AlarmTarget[]) {
  const alarms = stops.map((stop) =>
    createProximityAlarm('stop', stop, { radiusM: 300, now: new Date() }),
  );
  seedStore(services, 'alarms', { alarms, hasRequestedPermissions: true });
}

export function seedSettings(services: TestServices, settings: Partial<Settings>) {
  seedStore(services, 'settings', { ...DEFAULT_SETTINGS, ...settings });
}

export function readStoredAlarms(services: TestServices): Alarm[] {
  return JSON.parse(services.keyValueStorage.items.get('store/alarms') ?? '').state.alarms;
}

/** Returns the speech, vibrations and notifications that alarms have produced. */
export function getAlarmOutput({ voice, hapticsService, notificationService }: TestServices) {
  return {
    spokenTexts: voice.utterances
      .filter(({ priority }) => priority === 'alarm')
      .map(({ text }) => text),
    vibrationCount: hapticsService.playedPatterns.filter((pattern) => pattern === 'alarm').length,
    notificationCount: notificationService.shownNotifications.length,
  };
}
