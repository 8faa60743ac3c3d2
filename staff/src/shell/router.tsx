import type { ReactElement } from 'react';
import { createHashRouter, replace, useRouteError } from 'react-router';

import { AlertEditorPage } from '../alerts/alert-editor-page.tsx';
import { AlertsPage } from '../alerts/alerts-page.tsx';
import { ErrorState } from '../components/query-state.tsx';
import { queryClient } from '../core/queries.ts';
import { useSessionStore } from '../core/session-store.ts';
import { DispatchPage } from '../dispatch/dispatch-page.tsx';
import { NewsEditorPage } from '../news/news-editor-page.tsx';
import { NewsPage } from '../news/news-page.tsx';
import { TourEditorPage } from '../tours/tour-editor-page.tsx';
import { ToursPage } from '../tours/tours-page.tsx';
import { Shell } from './shell.tsx';

function RouteError(): ReactElement {
  return <ErrorState error={useRouteError()} onRetry={() => location.reload()} />;
}

/** Signing out is a navigation, so that a form with unsaved changes can block it. */
function signOut(): Response {
  useSessionStore.setState({ session: null, token: null });
  queryClient.clear();
  return replace('/');
}

export const router = createHashRouter([
  { path: 'sign-out', loader: signOut, element: null },
  {
    path: '/',
    Component: Shell,
    ErrorBoundary: RouteError,
    children: [
      { path: 'alerts', Component: AlertsPage },
      { path: 'alerts/new', element: <AlertEditorPage key="new" /> },
      { path: 'alerts/:id', element: <AlertEditorPage key="edit" /> },
      { path: 'alerts/:id/copy', element: <AlertEditorPage key="copy" isCopy /> },
      { path: 'news', Component: NewsPage },
      { path: 'news/new', element: <NewsEditorPage key="new" /> },
      { path: 'news/:id', element: <NewsEditorPage key="edit" /> },
      { path: 'tours', Component: ToursPage },
      { path: 'tours/new', element: <TourEditorPage key="new" /> },
      { path: 'tours/:id', element: <TourEditorPage key="edit" /> },
      { path: 'dispatch', Component: DispatchPage },
      { path: '*', element: null },
    ],
  },
]);
