import type { Href } from 'expo-router';

import { joinSentences, MAX_SPOKEN_ITEM_COUNT } from './questions';
import type { ReplyContext, ReplyRow, VoiceReply } from './voice-reply';

export interface SpokenItem extends ReplyRow {
  readonly speech: string;
}

interface SpokenList {
  readonly introduction?: string;
  readonly items: readonly SpokenItem[];
  /** Follows the items of every page. */
  readonly conclusion?: string;
  readonly emptySpeech: string;
  readonly href: Href;
}

/** Builds a reply with the first items. "More" reads the next ones. */
export function replyWithList({ t }: Pick<ReplyContext, 't'>, list: SpokenList): VoiceReply {
  const { introduction, items, conclusion, emptySpeech, href } = list;
  if (items.length === 0) return { speech: emptySpeech, href };
  const rows = items.slice(0, MAX_SPOKEN_ITEM_COUNT);
  const remainingItems = items.slice(MAX_SPOKEN_ITEM_COUNT);
  const count = remainingItems.length;
  const speech = joinSentences(
    introduction,
    ...rows.map((row) => row.speech),
    count > 0 && t('voice.more.results', { count }),
    conclusion,
  );
  const readMore = (): VoiceReply =>
    replyWithList({ t }, { items: remainingItems, conclusion, emptySpeech, href });
  return { speech, rows, href, ...(count > 0 && { readMore }) };
}
