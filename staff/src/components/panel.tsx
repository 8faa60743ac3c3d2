import { Plus } from 'lucide-react';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useSavedId } from '../core/use-saved-id.ts';
import { Banner } from './banner.tsx';

interface PanelProps {
  readonly title: string;
  /** The label of a link to the page's `new` route. */
  readonly createLabel?: string;
  readonly footer?: ReactNode;
}

/** The scrolling column of a page. Its heading takes the focus when the page opens. */
export function Panel({
  title,
  createLabel,
  footer,
  children,
}: PropsWithChildren<PanelProps>): ReactElement {
  const { t } = useTranslation();
  const savedId = useSavedId();
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => headingRef.current?.focus({ preventScroll: true }), []);
  return (
    <div className="panel">
      <title>{`${title} · Ochava`}</title>
      <div className="panel-body stack">
        <div className="row spread">
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          {createLabel && (
            <Link className="button primary" to="new">
              <Plus /> {createLabel}
            </Link>
          )}
        </div>
        {savedId && <Banner tone="primary">{t('common.saved')}</Banner>}
        {children}
      </div>
      {footer && <div className="panel-footer stack">{footer}</div>}
    </div>
  );
}

interface SelectableCardProps {
  readonly isSelected: boolean;
  readonly onSelect: () => void;
  readonly summary: ReactNode;
}

/** A list item that shows its `children` while it is selected. */
export function SelectableCard({
  isSelected,
  onSelect,
  summary,
  children,
}: PropsWithChildren<SelectableCardProps>): ReactElement {
  return (
    <li className="card" data-selected={isSelected}>
      <button type="button" className="card-summary" aria-expanded={isSelected} onClick={onSelect}>
        {summary}
      </button>
      {isSelected && <div className="card-details stack">{children}</div>}
    </li>
  );
}
