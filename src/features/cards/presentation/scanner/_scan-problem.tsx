import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import { useAppCore } from '@/core/app-core';
import { BackButton } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { Screen } from '@/core/components/screen';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';

import { useSpokenText } from './use-spoken-text';

export type ScanProblemKind = 'denied' | 'failed' | 'error';

interface ScanProblemProps {
  readonly kind: ScanProblemKind;
  readonly onScanAgain: () => void;
  readonly onTypeNumber: () => void;
  readonly onClose: () => void;
}

export function ScanProblem({
  kind,
  onScanAgain,
  onTypeNumber,
  onClose,
}: ScanProblemProps): ReactNode {
  const { t } = useFormatters();
  const { openSystemSettings } = useAppCore();
  const isLargeText = useIsLargeText();
  const title = t(`cards.scan.problems.${kind}.title`);
  const message = t(`cards.scan.problems.${kind}.message`);
  useSpokenText(`${title}. ${message}`);

  return (
    <Screen
      title={t('cards.methods.scan.title')}
      leading={<BackButton onPress={onClose} />}
      footer={
        <>
          <Button icon={Keyboard} title={t('cards.methods.type.title')} onPress={onTypeNumber} />
          {kind === 'denied' ? (
            <Button
              variant="tinted"
              title={t('common.openSettings')}
              onPress={openSystemSettings}
            />
          ) : (
            <Button variant="tinted" title={t('cards.scan.scanAgain')} onPress={onScanAgain} />
          )}
        </>
      }
    >
      <EmptyState
        isCompact={isLargeText}
        icon={kind === 'failed' ? ScanLine : CameraOff}
        tone="neutral"
        title={title}
        message={message}
      />
    </Screen>
  );
}
