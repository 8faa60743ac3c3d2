import type { StaffSession } from '@ochava/contract';
import { CarTaxiFront, Compass, Newspaper, TriangleAlert } from 'lucide-react';
import { type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, NavLink, Outlet, useLocation } from 'react-router';

import { Spinner } from '../components/query-state.tsx';
import { useCity } from '../core/queries.ts';
import { useSessionStore } from '../core/session-store.ts';
import { LanguageButton } from './language-button.tsx';
import { SignInPage } from './sign-in-page.tsx';

const PAGES = [
  { name: 'alerts', role: 'editor', Icon: TriangleAlert },
  { name: 'news', role: 'editor', Icon: Newspaper },
  { name: 'tours', role: 'editor', Icon: Compass },
  { name: 'dispatch', role: 'dispatcher', Icon: CarTaxiFront },
] as const;

function RolePages({ session }: { readonly session: StaffSession }): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const { pathname } = useLocation();
  const pages = PAGES.filter(({ role }) => role === session.role);
  const isAllowed = pages.some(({ name }) => pathname.split('/')[1] === name);
  return (
    <>
      <header className="top-bar">
        <p className="brand">
          <strong>Ochava</strong> {t('shell.cityStaff', { city: city.name })}
        </p>
        <nav>
          {pages.map(({ name, Icon }) => (
            <NavLink key={name} to={`/${name}`}>
              <Icon /> {t(`${name}.title`)}
            </NavLink>
          ))}
        </nav>
        <div className="account">
          <span className="account-name">{session.name}</span>
          <LanguageButton />
          <Link className="link" to="/sign-out">
            {t('shell.signOut')}
          </Link>
        </div>
      </header>
      <Suspense fallback={<Spinner />}>
        {isAllowed ? <Outlet /> : <Navigate to={`/${pages[0]?.name}`} replace />}
      </Suspense>
    </>
  );
}

/** A page stays mounted behind the sign-in after its token is rejected, which keeps its form. */
export function Shell(): ReactElement {
  const { session, token } = useSessionStore();
  return (
    <>
      {!token && <SignInPage />}
      {session && (
        <div className="shell" hidden={!token}>
          <Suspense fallback={<Spinner />}>
            <RolePages session={session} />
          </Suspense>
        </div>
      )}
    </>
  );
}
