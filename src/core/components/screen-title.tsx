import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import type { TextInstance } from 'react-native';

import { useAppCore } from '../app-core';
import { AppText, type AppTextProps } from './app-text';

/**
 * Delay before focusing the title. The system moves the screen reader's focus when the push
 * animation ends, which would override an earlier focus.
 */
const FOCUS_DELAY_MS = 500;

/** The main heading of a screen. It takes the screen reader's focus when the screen appears. */
export function ScreenTitle(textProps: AppTextProps): ReactNode {
  const { screenReader } = useAppCore();
  const titleRef = useRef<TextInstance>(null);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        if (titleRef.current) screenReader.focusElement(titleRef.current);
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, [screenReader]),
  );

  return <AppText ref={titleRef} accessible role="heading" variant="title" {...textProps} />;
}
