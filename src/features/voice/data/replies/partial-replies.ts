import type { CompleteCommand, PartialCommand } from '../../domain/voice-command';
import { addCaption, askConfirmation, joinSentences } from './questions';
import type { ReplyAction, ReplyContext, VoiceReply } from './voice-reply';

/** The commands that are offered without the unparsed words. A deletion never is. */
const OFFERED_KINDS = [
  'arrivals',
  'timetable',
  'planTrip',
  'linesToPlace',
  'lineRoute',
  'alerts',
  'news',
  'setAlarm',
  'remindToLeave',
  'orderTaxi',
  'startGuidance',
  'tripStatus',
  'balance',
  'nearest',
  'parkingRate',
  'parkCar',
  'fares',
] as const satisfies CompleteCommand['kind'][];

/** Names the words that were not understood, and asks before it runs `action` without them. */
export function replyToPartialCommand(
  context: ReplyContext,
  { command, unparsedText }: PartialCommand,
  action: ReplyAction,
): VoiceReply {
  const { t } = context;
  const caption = t('voice.partial.unparsed', { text: unparsedText });
  const kind = OFFERED_KINDS.find((offeredKind) => offeredKind === command.kind);
  if (!kind)
    return { speech: joinSentences(caption, t('voice.partial.rejected')), isInputRejected: true };

  const reply = askConfirmation(context, {
    kind: 'partial',
    prompt: t(`voice.partial.prompts.${kind}`),
    confirmTitle: t('voice.partial.confirm'),
    action,
  });
  return addCaption(caption, reply);
}
