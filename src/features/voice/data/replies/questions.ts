import { findOptionIndex, isConfirmation } from '../../domain/parse-answer';
import type {
  Question,
  ReplyAction,
  ReplyContext,
  ReplyOption,
  ReplyRow,
  VoiceReply,
} from './voice-reply';

/** Maximum number of items in a spoken list, so that the rider can remember them. */
export const MAX_SPOKEN_ITEM_COUNT = 3;

/** Maximum number of search results that a question offers, across all of its pages. */
export const MAX_OPTION_COUNT = 9;

export function joinSentences(...sentences: readonly (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns `reply` with `caption` shown above it and spoken before it. */
export function addCaption(caption: string, reply: VoiceReply): VoiceReply {
  return { ...reply, caption, speech: joinSentences(caption, reply.speech) };
}

export function describeRow({ title, subtitle, spokenSubtitle }: ReplyRow): string {
  return [title, spokenSubtitle ?? subtitle?.replaceAll(' · ', ', ')].filter(Boolean).join(', ');
}

/** @param explanation - Why the previous input was rejected. It precedes the prompt. */
export function askQuestion(question: Question, explanation?: string): VoiceReply {
  const speech = joinSentences(explanation, question.prompt);
  return { speech, caption: explanation, question, isInputRejected: explanation !== undefined };
}

/**
 * Reads the first options by number; "more" reads the next ones. The rider answers with a number, or
 * with words of one option.
 */
export function askChoice(
  { t }: ReplyContext,
  prompt: string,
  allOptions: readonly ReplyOption[],
): VoiceReply {
  const optionTexts = allOptions.map(describeRow);

  function askFromIndex(startIndex: number): VoiceReply {
    const endIndex = startIndex + MAX_SPOKEN_ITEM_COUNT;
    const sentences = optionTexts
      .map((text, index) => t('voice.option', { number: index + 1, text }))
      .slice(startIndex, endIndex);
    const count = allOptions.length - endIndex;
    return {
      speech: joinSentences(...sentences, count > 0 && t('voice.more.options', { count }), prompt),
      question: { prompt, options: allOptions.slice(0, endIndex), resolveAnswer },
      ...(count > 0 && { readMore: () => askFromIndex(endIndex) }),
    };
  }

  const resolveAnswer: Question['resolveAnswer'] = async (context, { transcripts }) => {
    const option = transcripts
      .map((text) => allOptions[findOptionIndex(text, context.formatters.language, optionTexts)])
      .find(Boolean);
    return option ? option.action(context) : null;
  };
  return askFromIndex(0);
}

interface Confirmation {
  readonly kind: Parameters<typeof isConfirmation>[2];
  readonly prompt: string;
  readonly confirmTitle: string;
  readonly action: ReplyAction;
  readonly declineAction?: ReplyAction;
  /** Handles an answer that changes a value of the command. It is tried before "yes". */
  readonly resolveCorrection?: Question['resolveAnswer'];
}

export function replyDeclined({ t }: ReplyContext): VoiceReply {
  return { speech: t('voice.declined') };
}

/** Only the recognizer's most likely transcript can confirm. */
export function askConfirmation(
  { t }: ReplyContext,
  { kind, prompt, confirmTitle, action, declineAction, resolveCorrection }: Confirmation,
): VoiceReply {
  return {
    speech: joinSentences(prompt, t('voice.sayYesOrNo')),
    question: {
      prompt,
      options: [
        { topic: 'yes', title: t('voice.yes'), subtitle: confirmTitle, action },
        { topic: 'no', title: t('voice.no'), action: declineAction ?? replyDeclined },
      ],
      declineAction,
      resolveAnswer: async (context, answer) => {
        const correctedReply = await resolveCorrection?.(context, answer);
        if (correctedReply) return correctedReply;
        const [transcript = ''] = answer.transcripts;
        return isConfirmation(transcript, context.formatters.language, kind)
          ? action(context)
          : null;
      },
    },
  };
}
