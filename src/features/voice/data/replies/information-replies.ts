import { applyTranslation, getAlertText, isAlertActive, isNoticeAbout } from '@ochava/contract';
import { matchLines } from '@ochava/engine/search/line-search.ts';
import type { Href } from 'expo-router';

import { getFaresQuery, getLinesQuery, getServiceMessagesQuery } from '@/core/api/city-queries';
import { getAlertHref, getLineHref } from '@/core/navigation/hrefs';
import { describeAlertKind, describeAlertPeriod } from '@/core/transit/alert-messages';
import { listDistinctNotices } from '@/core/transit/notice-messages';
import {
  describeBalance,
  formatSpokenBalances,
  getCardName,
} from '@/features/cards/data/balance-messages';
import { refreshBalances } from '@/features/cards/data/refresh-balances';
import { describeLine } from '@/features/lines/domain/line-description';
import { getLatestNewsQuery } from '@/features/news/data/news-queries';

import { addOutdatedNotice, loadCachedData, loadCurrentData } from './load-data';
import { askChoice, joinSentences, MAX_SPOKEN_ITEM_COUNT } from './questions';
import { replyWithList, type SpokenItem } from './reply-with-list';
import { replyUnknownLine } from './resolve-stop';
import type { ReplyContext, ReplyOption, ReplyRow, VoiceReply } from './voice-reply';

export async function replyWithBalances(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, core, cardStore, city } = context;
  const [refreshResult, fares] = await Promise.all([
    refreshBalances({ transitApi: core.transitApi, cardStore }),
    loadCachedData(context, getFaresQuery).catch(() => []),
  ]);
  const { cards } = cardStore.getState();
  const isOutdated = refreshResult.isErr();
  const now = context.getNow();
  const balanceContext = { formatters, city, fares, now, isOutdated };

  const rows = cards.map((card): ReplyRow => {
    const { display, status } = describeBalance(card, balanceContext);
    const row = { title: getCardName(t, card), subtitle: status };
    if (display.kind === 'unknown') return { ...row, topic: 'card' };
    const time = formatters.formatTimestamp(display.balanceAt, now);
    const subtitle = isOutdated ? t('cards.balance.asOf', { time }) : row.subtitle;
    return { ...row, topic: 'card', subtitle, value: formatters.formatMoney(display.amount) };
  });
  const speech = formatSpokenBalances(cards, balanceContext);
  return { speech, rows, href: '/cards' };
}

export async function replyWithAlerts(
  context: ReplyContext,
  line: string | null,
): Promise<VoiceReply> {
  const { t, formatters } = context;
  const allLines = await loadCachedData(context, getLinesQuery);
  const lineIds = line ? matchLines(allLines, line).map(({ id }) => id) : [];
  if (line && lineIds.length === 0) return replyUnknownLine(context, line);

  const messages = await loadCurrentData(context, getServiceMessagesQuery);
  const now = context.getNow();
  const notices = messages.data.notices.filter(
    (notice) => isAlertActive(notice, now) && (!line || isNoticeAbout(notice, { lineIds })),
  );
  const items = [...messages.data.alerts, ...listDistinctNotices(formatters, notices)]
    .filter((alert) => isAlertActive(alert, now))
    .filter((alert) => !line || alert.lineIds.some((id) => lineIds.includes(id)))
    .map((alert) => {
      const text = getAlertText(alert, formatters.language);
      const title = text.title || text.body;
      const names = allLines
        .filter(({ id }) => alert.lineIds.includes(id))
        .map(({ shortName }) => shortName);
      const lines =
        names.length > MAX_SPOKEN_ITEM_COUNT
          ? t('voice.alerts.lineCount', { count: names.length })
          : t('transit.lines', { count: names.length, lines: formatters.formatList(names) });
      const kind = describeAlertKind(formatters, alert);
      const period = describeAlertPeriod(formatters, alert, { now, style: 'spoken' });
      const labels = names.length > 0 ? [kind, lines] : [kind];
      const speech = `${labels.join(', ')}: ${title}. ${period}.`;
      const topic = 'kind' in alert ? alert.kind : ('news' as const);
      const row = { topic, title, subtitle: labels.join(' · ') };
      const details = joinSentences(speech, text.body !== title && text.body);
      const readDetails = (): VoiceReply =>
        addOutdatedNotice(messages, { speech: details, rows: [row], href: getAlertHref(alert.id) });
      return { ...row, speech, readDetails };
    });

  const reply = replyWithList(context, {
    introduction: `${t('home.activeAlerts', { count: items.length })}.`,
    items,
    conclusion: t('voice.more.details'),
    emptySpeech: line ? t('voice.alerts.noneOnLine', { line }) : t('voice.alerts.none'),
    href: { pathname: '/alerts', params: lineIds.length === 1 ? { lineId: lineIds[0] } : {} },
  });
  return addOutdatedNotice(messages, reply);
}

export async function replyWithLineRoute(context: ReplyContext, name: string): Promise<VoiceReply> {
  const { t } = context;
  const lines = matchLines(await loadCachedData(context, getLinesQuery), name);
  const options = lines.map((line): ReplyOption => {
    const title = t('transit.line', { line: line.shortName });
    const row: ReplyRow = { topic: 'trip', line, title, subtitle: describeLine(line).title };
    const speech = `${title}: ${row.subtitle}. ${t('lines.stopCount', { count: line.stopIds.length })}.`;
    return { ...row, action: () => ({ speech, rows: [row], href: getLineHref(line.id) }) };
  });
  if (options.length > 1) return askChoice(context, t('voice.whichOne'), options);
  return options[0]?.action(context) ?? replyUnknownLine(context, name);
}

export async function replyWithFares(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, city } = context;
  const fares = await loadCurrentData(context, getFaresQuery);
  const busFares = fares.data.filter(({ id }) => id === city.fareRules.busFareId);
  const items = [...new Set([...busFares, ...fares.data])]
    .map((fare) => applyTranslation(fare, formatters.language))
    .map(({ name, amount, validity }) => ({
      topic: 'fare' as const,
      title: name,
      subtitle: validity,
      value: amount === 0 ? t('fares.free') : formatters.formatMoney(amount),
      speech: `${name}: ${amount === 0 ? t('fares.free') : formatters.formatSpokenMoney(amount)}.`,
    }));
  const emptySpeech = t('fares.empty.message');
  return addOutdatedNotice(fares, replyWithList(context, { items, emptySpeech, href: '/fares' }));
}

export async function replyWithNews(context: ReplyContext): Promise<VoiceReply> {
  const { t, formatters, getNow } = context;
  const page = await loadCurrentData(context, getLatestNewsQuery);
  const items = page.data.news.map((item): SpokenItem => {
    const { id, title, body, publishedAt } = applyTranslation(item, formatters.language);
    const day = formatters.formatDay(publishedAt, getNow());
    const row: ReplyRow = { topic: 'news', title, subtitle: day };
    const href: Href = { pathname: '/news/[id]', params: { id } };
    const readDetails = (): VoiceReply => ({ speech: `${title}. ${body}`, rows: [row], href });
    return { ...row, speech: `${day}: ${title}.`, readDetails };
  });
  const reply = replyWithList(context, {
    items,
    conclusion: t('voice.more.details'),
    emptySpeech: `${t('news.empty.title')}.`,
    href: '/news',
  });
  return addOutdatedNotice(page, reply);
}
