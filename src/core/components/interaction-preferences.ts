import { createContext } from 'react';

interface InteractionPreferences {
  readonly hasAccessibilityHints: boolean;
  readonly hasHapticFeedback: boolean;
}

export const InteractionPreferencesContext = createContext<InteractionPreferences>({
  hasAccessibilityHints: true,
  hasHapticFeedback: true,
});
