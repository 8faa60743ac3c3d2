import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';

import { useAppCore } from '../app-core';
import { Tag } from './tag';

/** An error under a field or a form. It takes the screen reader's focus when it appears. */
export function FormError({ message }: { readonly message: string }): ReactNode {
  const { screenReader } = useAppCore();
  const errorRef = useRef<ViewInstance>(null);

  useEffect(() => {
    // After a press, the effect runs before the native view is mounted.
    const timer = setTimeout(() => {
      if (errorRef.current) screenReader.focusElement(errorRef.current);
    });
    return () => clearTimeout(timer);
  }, [screenReader, message]);

  return (
    <View ref={errorRef} accessible role="alert" aria-label={message}>
      <Tag icon={CircleAlert} tone="danger" text={message} />
    </View>
  );
}
