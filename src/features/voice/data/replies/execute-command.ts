import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';

import { isStateChanging, type ScreenName, type VoiceCommand } from '../../domain/voice-command';
import { cancelAlarm, replyWithAlarms, setAlarm } from './alarm-replies';
import { replyToPassageQuestion, replyWithArrivals } from './arrival-replies';
import { endGuidance, replanTrip, startGuidance } from './guidance-replies';
import {
  replyWithAlerts,
  replyWithBalances,
  replyWithFares,
  replyWithLineRoute,
  replyWithNews,
} from './information-replies';
import { replyWithLinesToPlace } from './line-replies';
import { replyAboutNearby } from './nearby-replies';
import { forgetCar, parkCar, replyWithParkedCar } from './parked-car-replies';
import { replyToPartialCommand } from './partial-replies';
import { replyDeclined } from './questions';
import { remindToLeave } from './reminder-replies';
import { resolveDirectedStop } from './resolve-direction';
import { savePlace, saveStop } from './save-replies';
import { deleteSavedItem, replyWithSavedItems } from './saved-item-replies';
import { changeSpeechRate } from './speech-rate-reply';
import { replyWithTaxiStatus, requestTaxiCancellation, requestTaxiOrder } from './taxi-replies';
import { replyWithTimetable } from './timetable-replies';
import { replyWithTours, skipCurrentPlace, startTour } from './tour-replies';
import { isAboutRunningTrip, replyWithTripProgress } from './trip-progress-reply';
import { planTrip, refineTrip } from './trip-replies';
import type { ReplyContext, VoiceReply } from './voice-reply';

const SCREENS = {
  addCard: { href: '/cards/add', titleKey: 'cards.addCard' },
  recharge: { href: '/recharge', titleKey: 'recharge.title' },
  cards: { href: '/cards', titleKey: 'cards.title' },
  arrivals: { href: '/arrivals', titleKey: 'arrivals.title' },
  plan: { href: '/plan', titleKey: 'planning.title' },
  tours: { href: '/tours', titleKey: 'tours.title' },
  lines: { href: '/lines', titleKey: 'lines.title' },
  alerts: { href: '/alerts', titleKey: 'alerts.title' },
  bikes: { href: '/bikes', titleKey: 'bikes.title' },
  parking: { href: '/parking', titleKey: 'parking.title' },
  taxi: { href: '/taxi', titleKey: 'taxi.title' },
  fares: { href: '/fares', titleKey: 'fares.title' },
  news: { href: '/news', titleKey: 'news.title' },
  alarms: { href: '/alarms', titleKey: 'alarms.title' },
  guidance: { href: '/guidance', titleKey: 'guidance.title' },
  settings: { href: '/settings', titleKey: 'settings.title' },
  about: { href: '/about', titleKey: 'settings.about.link' },
  home: { href: '/', titleKey: 'voice.homeScreen' },
} as const satisfies Record<ScreenName, { href: Href; titleKey: ParseKeys }>;

const EXAMPLE_TOPICS = ['stop', 'trip', 'alarm', 'detour', 'recharge', 'taxi'] as const;

function replyWithHelp({ t }: ReplyContext): VoiceReply {
  const rows = EXAMPLE_TOPICS.map((topic) => ({ topic, title: t(`voice.help.examples.${topic}`) }));
  return { speech: t('voice.help.speech'), caption: t('voice.help.caption'), rows };
}

function buildReply(
  context: ReplyContext,
  command: VoiceCommand,
  lastReply: VoiceReply | null,
): VoiceReply | Promise<VoiceReply> | null {
  switch (command.kind) {
    case 'arrivals':
      if (isAboutRunningTrip(context, command)) return replyWithTripProgress(context);
      return resolveDirectedStop(context, {
        ...command,
        canAssumeStop: true,
        continueWithStop: command.isPassageQuestion ? replyToPassageQuestion : replyWithArrivals,
      });
    case 'timetable':
      return resolveDirectedStop(context, {
        ...command,
        canAssumeStop: true,
        continueWithStop: (nextContext, stop) => replyWithTimetable(nextContext, stop, command),
      });
    case 'linesToPlace':
      return replyWithLinesToPlace(context, command);
    case 'refineTrip':
      return refineTrip(context, command);
    case 'remindToLeave':
      return remindToLeave(context, command);
    case 'saveStop':
      return saveStop(context, command, lastReply);
    case 'savePlace':
      return savePlace(context, command);
    case 'listSaved':
      return replyWithSavedItems(context);
    case 'deleteSaved':
      return deleteSavedItem(context, command);
    case 'partial':
      return replyToPartialCommand(
        context,
        command,
        async (nextContext) =>
          (await executeCommand(nextContext, command.command, lastReply)) ??
          replyDeclined(nextContext),
      );
    case 'planTrip':
      return planTrip(context, command);
    case 'startGuidance':
      return startGuidance(context);
    case 'endGuidance':
      return endGuidance(context);
    case 'tripStatus':
      return replyWithTripProgress(context);
    case 'replanTrip':
      return replanTrip(context);
    case 'balance':
      return replyWithBalances(context);
    case 'setAlarm':
      return setAlarm(context, command);
    case 'listAlarms':
      return replyWithAlarms(context);
    case 'cancelAlarm':
      return cancelAlarm(context, command);
    case 'alerts':
      return replyWithAlerts(context, command.line);
    case 'lineRoute':
      return replyWithLineRoute(context, command.line);
    case 'nearest':
      return replyAboutNearby(context, command.target, command.place);
    case 'parkingRate':
      return replyAboutNearby(context, command.kind, command.place);
    case 'whereAmI':
      return replyAboutNearby(context, command.kind);
    case 'fares':
      return replyWithFares(context);
    case 'news':
      return replyWithNews(context);
    case 'tours':
      return replyWithTours(context);
    case 'startTour':
      return startTour(context, command.name);
    case 'skipTourPlace':
      return skipCurrentPlace(context);
    case 'parkCar':
      return parkCar(context, command.place);
    case 'forgetCar':
      return forgetCar(context);
    case 'parkedCar':
      return replyWithParkedCar(context);
    case 'changeSpeechRate':
      return changeSpeechRate(context, command.offset);
    case 'orderTaxi':
      return requestTaxiOrder(context, command.place);
    case 'taxiFare':
      return { speech: context.t('voice.taxi.fareUnknown') };
    case 'cancelTaxi':
      return requestTaxiCancellation(context);
    case 'taxiStatus':
      return replyWithTaxiStatus(context);
    case 'help':
      return replyWithHelp(context);
    case 'openScreen': {
      const { href, titleKey } = SCREENS[command.screen];
      return { speech: context.t('voice.opening', { screen: context.t(titleKey) }), href };
    }
    case 'negated':
      return replyDeclined(context);
    case 'repeat':
    case 'more':
    case 'yes':
    case 'no':
    case 'unknown':
      return null;
  }
}

/** Resolves to null for a command that depends on the previous turn of the dialogue. */
export async function executeCommand(
  context: ReplyContext,
  command: VoiceCommand,
  lastReply: VoiceReply | null,
): Promise<VoiceReply | null> {
  const reply = await buildReply(context, command, lastReply);
  if (!reply || isStateChanging(command)) return reply;
  return {
    ...reply,
    refreshReply: async (nextContext) =>
      (await executeCommand(nextContext, command, lastReply)) ?? reply,
  };
}
