import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../navigation/use-go-back';
import { useHardwareBack } from '../navigation/use-hardware-back';
import { IconButton } from './icon-button';

/** Without `onPress` it leaves the screen. Android's back button does the same as this one. */
export function BackButton({ onPress }: { readonly onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  useHardwareBack(onPress);
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress ?? goBack} />;
}
