import { useRouter } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';

/** An icon button that opens the Voice screen. */
export function VoiceButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon={Mic}
      label={t('home.askByVoice')}
      hint={t('home.askByVoiceHint')}
      onPress={() => router.navigate('/voice')}
    />
  );
}
