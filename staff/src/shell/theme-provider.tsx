import { type PropsWithChildren, type ReactElement, useSyncExternalStore } from 'react';

import { ThemeContext, THEMES } from '@/core/theme/theme';
import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from '@/core/theme/tokens';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToColorScheme(onChange: () => void): () => void {
  darkSchemeQuery.addEventListener('change', onChange);
  return () => darkSchemeQuery.removeEventListener('change', onChange);
}

function toCssVariables(prefix: string, tokens: Record<string, string | number>): object {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      `--${prefix}-${name}`,
      typeof value === 'number' ? `${value}px` : value,
    ]),
  );
}

/** Follows the system's colour scheme, and gives the app's theme tokens to the style sheets. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useSyncExternalStore(subscribeToColorScheme, () => darkSchemeQuery.matches);
  const theme = THEMES[isDark ? 'dark' : 'light'];
  const style = {
    ...toCssVariables('color', theme.colors),
    ...toCssVariables('space', SPACING),
    ...toCssVariables('radius', RADII),
    ...toCssVariables('shadow', SHADOWS),
    ...toCssVariables('size', { touch: MIN_TOUCH_TARGET }),
  };
  return (
    <ThemeContext value={theme}>
      <div className="theme" style={style}>
        {children}
      </div>
    </ThemeContext>
  );
}
