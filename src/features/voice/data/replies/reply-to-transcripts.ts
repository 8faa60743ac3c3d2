import { findItemIndex, isRefusal, isTripToLastPlace } from '../../domain/parse-answer';
import { parseVoiceCommand } from '../../domain/parse-voice-command';
import type { VoiceCommand } from '../../domain/voice-command';
import { executeCommand } from './execute-command';
import { answerRouteOffer, findRunningGuidance, replyWithInstruction } from './guidance-replies';
import { loadCityNames } from './load-data';
import { askQuestion, joinSentences, replyDeclined } from './questions';
import { planTripTo } from './trip-replies';
import type { Question, ReplyAction, ReplyContext, VoiceReply } from './voice-reply';

interface DialogueHistory {
  /** The question that awaits an answer. */
  readonly question: Question | undefined;
  readonly lastReply: VoiceReply | null;
  /** False if the dialogue was closed after `lastReply`. */
  readonly isLastReplyRecent: boolean;
  /** True if the rider selected an itinerary on a screen after `lastReply`. */
  readonly hasNewerSelection: boolean;
}

/** Repeats the last reply or, during a trip with no recent reply, the current instruction. */
function repeatReply(
  context: ReplyContext,
  { lastReply, isLastReplyRecent }: DialogueHistory,
): ReturnType<ReplyAction> {
  if (!isLastReplyRecent && findRunningGuidance(context)) return replyWithInstruction(context);
  if (!lastReply) return { speech: context.t('voice.nothingToRepeat') };
  return lastReply.refreshReply?.(context) ?? lastReply;
}

/** Answers "take me there" and "read the second one". Resolves to null for any other sentence. */
async function replyToFollowUp(
  context: ReplyContext,
  { transcript, command }: { readonly transcript: string; readonly command: VoiceCommand },
  { lastReply, hasNewerSelection }: DialogueHistory,
): Promise<VoiceReply | null> {
  const { language } = context.formatters;
  const { stop, place = stop, rows = [], listRows = rows, readMore } = lastReply ?? {};
  if (place && !hasNewerSelection && isTripToLastPlace(transcript, language))
    return planTripTo(context, place);
  if (command.kind !== 'unknown') return null;

  const titles = listRows.map(({ title }) => title);
  const readDetails = listRows[findItemIndex(transcript, language, titles)]?.readDetails;
  return readDetails ? { ...(await readDetails(context)), listRows, readMore } : null;
}

function usesSelectedTrip(command: VoiceCommand): boolean {
  if (command.kind === 'remindToLeave') return command.destination === null;
  return command.kind === 'startGuidance' || command.kind === 'refineTrip';
}

function replyNotUnderstood(
  { t }: ReplyContext,
  transcript: string | undefined,
  question: Question | undefined,
): VoiceReply {
  return {
    speech: joinSentences(t('voice.notUnderstood.speech', { transcript }), question?.prompt),
    caption: t('voice.notUnderstood.caption'),
    question,
    isInputRejected: true,
  };
}

/** Parses `transcripts` as the answer to the open question or, failing that, as a new command. */
export async function replyToTranscripts(
  context: ReplyContext,
  transcripts: readonly string[],
  history: DialogueHistory,
): Promise<VoiceReply> {
  const { t, formatters } = context;
  const { question, lastReply } = history;
  const names = await loadCityNames(context);
  const command = parseVoiceCommand(transcripts, formatters.language, names);
  if (command.kind === 'repeat') return repeatReply(context, history);
  if (command.kind === 'more')
    return (
      lastReply?.readMore?.(context) ?? {
        speech: joinSentences(t('voice.more.none'), question?.prompt),
        question,
      }
    );

  const [transcript = ''] = transcripts;
  const answerReply = isRefusal(transcript, formatters.language)
    ? null
    : await question?.resolveAnswer(context, { transcripts, command, names });
  if (answerReply) return answerReply;
  // The selected trip is an earlier one while a question is open.
  if (question && usesSelectedTrip(command)) return askQuestion(question, t('voice.answerFirst'));

  const { kind } = parseVoiceCommand([transcript], formatters.language);
  const isOfferAnswer = !question && (kind === 'yes' || kind === 'no');
  const offerReply = isOfferAnswer ? await answerRouteOffer(context, kind === 'yes') : null;
  if (offerReply) return offerReply;
  if (command.kind === 'no') return (question?.declineAction ?? replyDeclined)(context);
  return (
    (await replyToFollowUp(context, { transcript, command }, history)) ??
    (await executeCommand(context, command, lastReply)) ??
    replyNotUnderstood(context, transcript, question)
  );
}
