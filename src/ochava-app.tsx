import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, Suspense, use } from 'react';

import { AppProviders } from './app-providers';
import type { AppRuntime } from './app-runtime';
import { FONT_ASSETS } from './core/theme/typography';
import { routeContext } from './route-context';

interface OchavaAppProps {
  readonly runtime: AppRuntime;
}

function HydratedApp({ runtime }: OchavaAppProps): ReactNode {
  use(runtime.hydration);
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

/** Renders nothing, which leaves the splash screen visible, until the fonts and the stores have loaded. */
export function OchavaApp({ runtime }: OchavaAppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <Suspense>
      <HydratedApp runtime={runtime} />
    </Suspense>
  );
}
