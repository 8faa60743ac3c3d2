import type { City, LineSummary } from '@ochava/contract';
import type { Href } from 'expo-router';

import type { Formatters } from '@/core/i18n/formatters';
import type { ArrivalGroup } from '@/core/transit/arrival-groups';

import type { VoiceCommand } from '../../domain/voice-command';
import type { VoiceDependencies } from '../voice-dependencies';

export interface ReplyContext extends VoiceDependencies {
  readonly city: City;
  readonly formatters: Formatters;
  readonly t: Formatters['t'];
  readonly getNow: () => Date;
}

export type ReplyAction = (context: ReplyContext) => VoiceReply | Promise<VoiceReply>;

/** The rest of a command, once a missing value is known. */
export type Continuation<Value> = (context: ReplyContext, value: Value) => ReturnType<ReplyAction>;

/** Selects a row's icon and colour. */
export type RowTopic =
  | 'stop'
  | 'favorite'
  | 'place'
  | 'location'
  | 'trip'
  | 'card'
  | 'alarm'
  | 'cut'
  | 'detour'
  | 'bike'
  | 'recharge'
  | 'fare'
  | 'parking'
  | 'news'
  | 'taxi'
  | 'yes'
  | 'no';

export interface ReplyRow {
  readonly topic: RowTopic;
  /** Replaces the icon with the line's badge. */
  readonly line?: LineSummary;
  readonly title: string;
  readonly subtitle?: string;
  readonly value?: string;
}

export interface ReplyOption extends ReplyRow {
  readonly action: ReplyAction;
}

export interface Answer {
  readonly transcripts: readonly string[];
  /** What the transcripts would mean without the question. */
  readonly command: VoiceCommand;
}

export interface Question {
  readonly prompt: string;
  /** The answers that the screen offers as buttons. */
  readonly options: readonly ReplyOption[];
  /** Yields null if `answer` does not answer this question. */
  readonly resolveAnswer: (context: ReplyContext, answer: Answer) => Promise<VoiceReply | null>;
}

export interface VoiceReply {
  readonly speech: string;
  /** Shown above the rows. */
  readonly caption?: string;
  readonly rows?: readonly ReplyRow[];
  readonly arrivalGroups?: readonly ArrivalGroup[];
  /** Why the data is old, and its age. */
  readonly outdatedNotice?: { readonly title: string; readonly message: string };
  readonly question?: Question;
  /** The screen that opens after the speech. */
  readonly href?: Href;
  /** What the rider said could not be used. */
  readonly isMiss?: boolean;
  /** Builds the reply again from current data, for "repeat". */
  readonly refreshReply?: ReplyAction;
}

/** A reply with nothing else to show shows its speech. */
export function getReplyCaption({
  caption,
  rows,
  question,
  speech,
}: VoiceReply): string | undefined {
  return caption ?? (rows?.length || question ? undefined : speech);
}
