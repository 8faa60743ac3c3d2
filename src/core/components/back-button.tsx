import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../navigation/use-go-back';
import { useHardwareBack } from '../navigation/use-hardware-back';
import { IconButton } from './icon-button';

/**
 * A back button that calls `onPress`, or navigates back if it is omitted. Android's back button has
 * the same effect.
 */
export function BackButton({ onPress }: { readonly onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  useHardwareBack(onPress);
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress ?? goBack} />;
}
