import { getAlertText, type Notice } from '@ochava/contract';

import type { Formatters } from '../i18n/formatters';

const MAX_SPOKEN_NOTICE_COUNT = 2;

export function describeNoticeEffect({ t }: Formatters, { effect }: Notice): string {
  return t(`alerts.noticeEffects.${effect}`);
}

/** Returns the title, or the body or the effect if the feed gave none. */
export function getNoticeTitle(formatters: Formatters, notice: Notice): string {
  const { title, body } = getAlertText(notice, formatters.language);
  return title || body || describeNoticeEffect(formatters, notice);
}

/** Keeps the first notice of each title, because feeds repeat one notice for each of its lines. */
export function listDistinctNotices(formatters: Formatters, notices: readonly Notice[]): Notice[] {
  const titles = notices.map((notice) => getNoticeTitle(formatters, notice));
  return notices.filter(
    (notice, index) => titles.indexOf(getNoticeTitle(formatters, notice)) === index,
  );
}

/** Returns the spoken text of the first notices and the count of the rest, or '' for none. */
export function describeNotices(formatters: Formatters, notices: readonly Notice[]): string {
  const distinctNotices = listDistinctNotices(formatters, notices);
  const sentences = distinctNotices
    .slice(0, MAX_SPOKEN_NOTICE_COUNT)
    .map(
      (notice) =>
        `${describeNoticeEffect(formatters, notice)}: ${getNoticeTitle(formatters, notice)}`,
    );
  const count = distinctNotices.length - sentences.length;
  if (count > 0) sentences.push(formatters.t('alerts.moreNotices', { count }));
  return sentences
    .map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}
