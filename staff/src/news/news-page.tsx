import { CalendarClock, Newspaper } from 'lucide-react';
import { type ReactElement, useState } from 'react';

import { Tag } from '../components/badges.tsx';
import { Panel, SelectableCard } from '../components/panel.tsx';
import { EmptyState, QueryState } from '../components/query-state.tsx';
import { RecordActions } from '../components/record-actions.tsx';
import { useSavedId } from '../core/use-saved-id.ts';
import { useFormatters } from '../i18n/use-formatters.ts';
import { ArticlePreview } from './article-preview.tsx';
import { useNewsItems } from './news-query.ts';

export function NewsPage(): ReactElement {
  const { t, formatDayAndTime } = useFormatters();
  const query = useNewsItems();
  const savedId = useSavedId();
  const [selectedId, setSelectedId] = useState(savedId);
  const selectedItem = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
  const now = new Date(query.dataUpdatedAt);
  return (
    <main className="workspace">
      <Panel title={t('news.title')} createLabel={t('news.new')}>
        <QueryState query={query}>
          {(items) => (
            <>
              {items.length === 0 && <EmptyState icon={Newspaper} message={t('news.empty')} />}
              <ul className="stack">
                {items.map((item) => (
                  <SelectableCard
                    key={item.id}
                    isSelected={item === selectedItem}
                    onSelect={() => setSelectedId(item.id)}
                    summary={
                      <>
                        {new Date(item.publishedAt) > now && (
                          <Tag tone="accent" icon={CalendarClock}>
                            {t('news.scheduled')}
                          </Tag>
                        )}
                        <strong className="headline">{item.title}</strong>
                        <span className="caption">{formatDayAndTime(item.publishedAt, now)}</span>
                      </>
                    }
                  >
                    <RecordActions collection="news" record={item} />
                  </SelectableCard>
                ))}
              </ul>
            </>
          )}
        </QueryState>
        {query.hasNextPage && (
          <button type="button" className="button" onClick={() => void query.fetchNextPage()}>
            {t('news.showOlder')}
          </button>
        )}
      </Panel>
      {selectedItem && <ArticlePreview {...selectedItem} />}
    </main>
  );
}
