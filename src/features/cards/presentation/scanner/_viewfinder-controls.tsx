import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { ScreenTitle } from '@/core/components/screen-title';
import { Tag } from '@/core/components/tag';
import { useDisplayMetrics, useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { MAX_FAILED_SCAN_COUNT } from '../../domain/scan-progress';

interface ViewfinderControlsProps {
  readonly hintText: string;
  readonly failedScanCount: number;
  readonly isTorchOn: boolean;
  readonly onTorchChange: (isTorchOn: boolean) => void;
  readonly onTypeNumber: () => void;
  readonly onClose: () => void;
}

export function ViewfinderControls({
  hintText,
  failedScanCount,
  isTorchOn,
  onTorchChange,
  onTypeNumber,
  onClose,
}: ViewfinderControlsProps): ReactNode {
  const { t } = useFormatters();
  const { insets } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const typeTitle = t('cards.methods.type.title');

  return (
    <View
      style={[
        styles.controls,
        { paddingTop: insets.top + SPACING.sm, paddingBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      <View style={styles.group}>
        <View style={styles.topBar}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          {isLargeText ? (
            <IconButton icon={Keyboard} label={typeTitle} onPress={onTypeNumber} />
          ) : (
            <ScreenTitle variant="headline">{t('cards.methods.scan.title')}</ScreenTitle>
          )}
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            icon={Flashlight}
            variant={isTorchOn ? 'primary' : 'floating'}
            label={t('cards.scan.torch')}
            onPress={() => onTorchChange(!isTorchOn)}
          />
        </View>
        {isLargeText && (
          <ScreenTitle variant="caption" weight="semibold">
            {t('cards.methods.scan.title')}
          </ScreenTitle>
        )}
        {!isLargeText && failedScanCount === 0 && (
          <Tag isFilled icon={ShieldCheck} text={t('cards.scan.privacy')} />
        )}
        {!isLargeText && failedScanCount > 0 && (
          <Tag
            isFilled
            text={t('cards.scan.attempt', {
              attempt: failedScanCount + 1,
              maxAttemptCount: MAX_FAILED_SCAN_COUNT,
            })}
          />
        )}
      </View>
      <View style={styles.group}>
        <AppText variant={isLargeText ? 'caption' : 'headline'} weight="semibold" align="center">
          {hintText}
        </AppText>
        {!isLargeText && (
          <Button
            icon={Keyboard}
            variant="secondary"
            title={typeTitle}
            onPress={onTypeNumber}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.lg },
  group: { alignItems: 'center', gap: SPACING.lg },
  topBar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  button: { alignSelf: 'stretch' },
});
