import { type Arrival, calculateDistanceMeters } from '@ochava/contract';
import type { i18n as I18n, TFunction } from 'i18next';

import type { LocationFix } from '@/core/device/location-service';
import { createFormatters, type Formatters } from '@/core/i18n/formatters';
import { formatLineToHeadsign } from '@/core/transit/boarding-messages';

import { type Alarm, getAlarmPoint, getMinutesToArrival } from '../domain/alarm';
import { type AlarmEvent, isInsideAlarmRadius } from '../domain/alarm-triggers';

/** City-independent values: UTC, the ISO code for no currency and the UN code for the world. */
const NEUTRAL_CITY_FORMATS = { timeZone: 'UTC', currency: 'XXX', countryCode: '001' };

/** The formats that need no city data, which the background task does not load. */
export type SpeechFormatters = Pick<
  Formatters,
  't' | 'formatSpokenDistance' | 'formatSpokenDuration'
>;

export function createSpeechFormatters(i18n: I18n): SpeechFormatters {
  const { t, formatSpokenDistance, formatSpokenDuration } = createFormatters(
    i18n,
    NEUTRAL_CITY_FORMATS,
  );
  return { t, formatSpokenDistance, formatSpokenDuration };
}

export interface AlarmMessage {
  readonly title: string;
  readonly body: string;
}

/** Returns "Line 120 to South Terminal" for a vehicle alarm, and otherwise the target's name. */
export function formatAlarmTarget({ arrival, targetName }: Alarm, t: TFunction): string {
  if (!arrival) return targetName;
  return formatLineToHeadsign(t, arrival.line, arrival.headsign);
}

interface MessageContext {
  readonly fix: LocationFix | null;
  readonly now: Date;
  readonly formatters: SpeechFormatters;
}

function formatProximityMessage(
  { alarm, isRideUnconfirmed }: AlarmEvent,
  { fix, formatters }: MessageContext,
): AlarmMessage {
  const { t, formatSpokenDistance } = formatters;
  const target = alarm.targetName;
  const role = isRideUnconfirmed ? 'unconfirmedAlighting' : (alarm.guidance?.role ?? 'stop');
  const title = t(`alarms.event.${role}Title`);
  if (!fix || !isInsideAlarmRadius(alarm, fix))
    return { title, body: t('alarms.event.close', { target }) };

  const distance = formatSpokenDistance(calculateDistanceMeters(fix, getAlarmPoint(alarm)));
  return { title, body: t('alarms.event.distance', { target, distance }) };
}

function formatVehicleMessage(
  { kind, alarm }: AlarmEvent,
  arrival: Arrival,
  { now, formatters }: MessageContext,
): AlarmMessage {
  const { t, formatSpokenDuration } = formatters;
  const minutes = getMinutesToArrival(arrival, now);
  const values = {
    vehicle: t(`transit.vehicles.${arrival.line.vehicleType}`),
    line: formatAlarmTarget(alarm, t),
    stop: alarm.targetName,
    duration: formatSpokenDuration(minutes),
  };

  switch (kind) {
    case 'fired':
      return {
        title: t('alarms.event.vehicleTitle', values),
        body: t(minutes > 0 ? 'alarms.event.vehicle' : 'alarms.event.vehicleArriving', values),
      };
    case 'cancelled':
      return {
        title: t('alarms.event.cancelledTitle', values),
        body: t(
          arrival.status === 'skipped' ? 'alarms.event.skipped' : 'alarms.event.cancelled',
          values,
        ),
      };
    case 'timetableChanged':
      return {
        title: t('alarms.event.timetableChangedTitle'),
        body: t('alarms.event.timetableChanged', values),
      };
    case 'departed':
      return {
        title: t('alarms.event.departedTitle', values),
        body: t('alarms.event.departed', values),
      };
  }
}

export function formatAlarmMessage(event: AlarmEvent, context: MessageContext): AlarmMessage {
  const { arrival } = event.alarm;
  return arrival
    ? formatVehicleMessage(event, arrival, context)
    : formatProximityMessage(event, context);
}
