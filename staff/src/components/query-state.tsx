import { CloudOff, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describe-error.ts';
import { Banner } from './banner.tsx';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="empty-state" role="status" aria-label={t('common.loading')}>
      <LoaderCircle className="spinner" />
    </div>
  );
}

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly message: string;
}

export function EmptyState({
  icon: Icon,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <div className="empty-state">
      <span className="illustration">
        <Icon />
      </span>
      <p>{message}</p>
      {children}
    </div>
  );
}

interface ErrorStateProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudOff} message={describeError(t, error)}>
      <button type="button" className="button" onClick={onRetry}>
        {t('common.retry')}
      </button>
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  readonly query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  readonly children: (data: Data) => ReactNode;
}

/** Shows a spinner or an error until `query` has data, and a warning above data that is outdated. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  if (data === undefined) {
    return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <Spinner />;
  }
  return (
    <>
      {Boolean(error) && (
        <Banner tone="warning">
          {t('common.outdated')} {describeError(t, error)}
        </Banner>
      )}
      {children(data)}
    </>
  );
}
