import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppCore } from '@/core/app-core';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { useGuidanceService } from '../data/guidance-service';

export function GuidanceControls({
  isRunning,
  hasOffer,
}: {
  readonly isRunning: boolean;
  readonly hasOffer: boolean;
}): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { requestConfirmation } = useAppCore();
  const { store, endGuidance, repeatInstruction, setMuted, acceptOffer } = useGuidanceService();
  const isMuted = useStore(store, (state) => state.isMuted);

  function closeTrip(): void {
    router.dismissTo('/');
    void endGuidance();
  }

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('guidance.endConfirmation.title'),
      message: t('guidance.endConfirmation.message'),
      confirmTitle: t('guidance.endConfirmation.confirm'),
      cancelTitle: t('guidance.endConfirmation.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) closeTrip();
  }

  if (!isRunning) return <Button title={t('common.done')} icon={Check} onPress={closeTrip} />;

  // A second row of buttons would cover the instruction, which large text puts in the sheet.
  // The icon is omitted beside an offer, where it would appear to decline it.
  const endButton = isLargeText ? (
    <IconButton
      icon={X}
      variant="muted"
      label={t('guidance.end')}
      onPress={() => void confirmEnd()}
      style={styles.iconButton}
    />
  ) : (
    <Button
      title={t('guidance.end')}
      variant="secondary"
      onPress={() => void confirmEnd()}
      style={styles.end}
    />
  );
  if (hasOffer) {
    return (
      <View style={styles.row}>
        <Button
          title={t('guidance.offer.accept')}
          icon={Navigation}
          onPress={() => void acceptOffer()}
          style={styles.mainButton}
        />
        {!isLargeText && endButton}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Button
        title={t('guidance.repeat')}
        hint={t('guidance.repeatHint')}
        icon={Volume2}
        onPress={repeatInstruction}
        style={styles.mainButton}
      />
      <IconButton
        role="switch"
        icon={VolumeX}
        variant={isMuted ? 'danger' : 'muted'}
        label={t('guidance.mute')}
        hint={t('guidance.muteHint')}
        aria-checked={isMuted}
        onPress={() => setMuted(!isMuted)}
        style={styles.iconButton}
      />
      {endButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flexGrow: 4, paddingHorizontal: SPACING.md },
  iconButton: { width: 56, height: 56 },
  end: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
