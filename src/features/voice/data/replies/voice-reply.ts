import type { City, LineSummary, Stop } from '@ochava/contract';
import type { Href } from 'expo-router';

import type { Formatters } from '@/core/i18n/formatters';
import type { NamedPoint } from '@/core/navigation/hrefs';
import type { ArrivalGroup } from '@/core/transit/arrival-groups';

import type { CityNames } from '../../domain/mask-names';
import type { VoiceCommand } from '../../domain/voice-command';
import type { VoiceDependencies } from '../voice-dependencies';

export interface ReplyContext extends VoiceDependencies {
  readonly city: City;
  readonly formatters: Formatters;
  readonly t: Formatters['t'];
  readonly getNow: () => Date;
  /** Makes the reply start with a warning that it relies on an approximate location. */
  readonly reportApproximateLocation: () => void;
}

export type ReplyAction = (context: ReplyContext) => VoiceReply | Promise<VoiceReply>;

/** The callback that completes a command once its missing `value` is resolved. */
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
  | 'car'
  | 'tour'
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
  /** Replaces a `subtitle` whose abbreviations speech synthesis would misread. */
  readonly spokenSubtitle?: string;
  readonly value?: string;
  /** Builds the reply with the row's details, for "read the second one". */
  readonly readDetails?: ReplyAction;
}

export interface ReplyOption extends ReplyRow {
  readonly action: ReplyAction;
}

export interface Answer {
  readonly transcripts: readonly string[];
  /** The transcripts parsed as a standalone command. */
  readonly command: VoiceCommand;
  readonly names: CityNames;
}

export interface Question {
  readonly prompt: string;
  /** The answers that the screen offers as buttons. */
  readonly options: readonly ReplyOption[];
  /** Resolves to null if `answer` does not answer this question. */
  readonly resolveAnswer: (context: ReplyContext, answer: Answer) => Promise<VoiceReply | null>;
  /** Replaces the default reply to "no". */
  readonly declineAction?: ReplyAction;
}

export interface VoiceReply {
  readonly speech: string;
  /** The text that the screen shows above the rows. */
  readonly caption?: string;
  readonly rows?: readonly ReplyRow[];
  /** The list that this reply details one row of. The rider can choose another row of it. */
  readonly listRows?: readonly ReplyRow[];
  readonly arrivalGroups?: readonly ArrivalGroup[];
  /** The cause (`title`) and the age (`message`) of outdated data. */
  readonly outdatedNotice?: { readonly title: string; readonly message: string };
  readonly question?: Question;
  /** The screen that opens after the speech. */
  readonly href?: Href;
  /** Whether the rider's input was not understood or had an unknown value. */
  readonly isInputRejected?: boolean;
  /** Builds the reply again from current data, for "repeat". */
  readonly refreshReply?: ReplyAction;
  /** Builds the reply with the next items of a list, for "more". */
  readonly readMore?: ReplyAction;
  /** The stop that the reply is about, for "save this stop". */
  readonly stop?: Stop;
  /** The place that the reply names, for "take me there". It defaults to `stop`. */
  readonly place?: NamedPoint;
}

/** Returns `caption`, or `speech` if the reply has no other visible content. */
export function getReplyCaption({
  caption,
  rows,
  question,
  speech,
}: VoiceReply): string | undefined {
  return caption ?? (rows?.length || question ? undefined : speech);
}
