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

export function joinSentences(...sentences: readonly (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function describeRow({ title, subtitle }: ReplyRow): string {
  return subtitle ? `${title}, ${subtitle.replaceAll(' · ', ', ')}` : title;
}

/** @param explanation - Why the previous input was rejected. It precedes the prompt. */
export function askQuestion(question: Question, explanation?: string): VoiceReply {
  const speech = joinSentences(explanation, question.prompt);
  return { speech, caption: explanation, question, isInputRejected: explanation !== undefined };
}

/** Reads the options by number. The rider answers with a number, or with words of one option. */
export function askChoice(
  { t }: ReplyContext,
  prompt: string,
  options: readonly ReplyOption[],
): VoiceReply {
  const optionTexts = options.map(describeRow);
  const sentences = optionTexts.map((text, index) =>
    t('voice.option', { number: index + 1, text }),
  );

  const resolveAnswer: Question['resolveAnswer'] = async (context, { transcripts }) => {
    const option = transcripts
      .map((text) => options[findOptionIndex(text, context.formatters.language, optionTexts)])
      .find(Boolean);
    return option ? option.action(context) : null;
  };
  return {
    speech: joinSentences(...sentences, prompt),
    question: { prompt, options, resolveAnswer },
  };
}

interface Confirmation {
  readonly kind: Parameters<typeof isConfirmation>[2];
  readonly prompt: string;
  readonly confirmTitle: string;
  readonly action: ReplyAction;
}

export function replyDeclined({ t }: ReplyContext): VoiceReply {
  return { speech: t('voice.declined') };
}

/** Only the recognizer's most likely transcript can confirm. */
export function askConfirmation(
  { t }: ReplyContext,
  { kind, prompt, confirmTitle, action }: Confirmation,
): VoiceReply {
  return {
    speech: joinSentences(prompt, t('voice.sayYesOrNo')),
    question: {
      prompt,
      options: [
        { topic: 'yes', title: t('voice.yes'), subtitle: confirmTitle, action },
        { topic: 'no', title: t('voice.no'), action: replyDeclined },
      ],
      resolveAnswer: async (context, { transcripts: [transcript = ''] }) =>
        isConfirmation(transcript, context.formatters.language, kind) ? action(context) : null,
    },
  };
}
