import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Content without a control that a screen reader reads as one sentence. */
export function AccessibleGroup({
  label,
  ...viewProps
}: ViewProps & { readonly label: string }): ReactNode {
  return <View accessible role="group" aria-label={label} {...viewProps} />;
}
