import { isRefusal } from '../../domain/parse-answer';
import { parseVoiceCommand } from '../../domain/parse-voice-command';
import { executeCommand } from './execute-command';
import { findRunningGuidance, replyWithTripStatus } from './guidance-replies';
import { joinSentences, replyDeclined } from './questions';
import type { Question, ReplyAction, ReplyContext, VoiceReply } from './voice-reply';

interface DialogueHistory {
  /** The question that awaits an answer. */
  readonly question: Question | undefined;
  readonly lastReply: VoiceReply | null;
  /** False if the dialogue was closed after `lastReply`. */
  readonly isLastReplyRecent: boolean;
}

/** Repeats the last reply or, during a trip with no recent reply, the current instruction. */
function repeatReply(
  context: ReplyContext,
  { lastReply, isLastReplyRecent }: DialogueHistory,
): ReturnType<ReplyAction> {
  if (!isLastReplyRecent && findRunningGuidance(context)) return replyWithTripStatus(context);
  if (!lastReply) return { speech: context.t('voice.nothingToRepeat') };
  return lastReply.refreshReply?.(context) ?? lastReply;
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
  const command = parseVoiceCommand(transcripts, context.formatters.language);
  if (command.kind === 'repeat') return repeatReply(context, history);

  const { question } = history;
  const isDeclined = isRefusal(transcripts[0] ?? '', context.formatters.language);
  const answerReply = isDeclined
    ? null
    : await question?.resolveAnswer(context, { transcripts, command });
  if (answerReply) return answerReply;
  if (command.kind === 'no') return replyDeclined(context);
  return (
    (await executeCommand(context, command)) ??
    replyNotUnderstood(context, transcripts[0], question)
  );
}
