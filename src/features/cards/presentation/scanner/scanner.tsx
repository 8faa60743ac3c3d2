import { type ReactNode, useCallback, useState } from 'react';

import { Screen } from '@/core/components/screen';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useAnnounceText } from '@/core/speech/use-announce-text';

import { spellDigits } from '../../domain/number-format';
import { ScanProblem, type ScanProblemKind } from './_scan-problem';
import { Viewfinder } from './_viewfinder';
import { useCameraPermission } from './use-camera-permission';

interface ScannerProps {
  readonly onNumberConfirmed: (number: string) => void;
  readonly onTypeNumber: () => void;
  readonly onClose: () => void;
}

export function Scanner({ onNumberConfirmed, ...exitHandlers }: ScannerProps): ReactNode {
  const { t } = useFormatters();
  const announceText = useAnnounceText();
  const permission = useCameraPermission();
  const [failure, setFailure] = useState<ScanProblemKind | null>(null);
  const handleError = useCallback(() => setFailure('error'), []);
  const problem = permission === 'denied' ? 'denied' : failure;

  function handleNumberConfirmed(number: string): void {
    announceText(t('cards.scan.confirmed', { digits: spellDigits(number.slice(-4)) }));
    onNumberConfirmed(number);
  }

  // The system's permission prompt covers this screen.
  if (permission === 'undetermined') return <Screen title={t('cards.methods.scan.title')} />;
  if (problem)
    return <ScanProblem kind={problem} onScanAgain={() => setFailure(null)} {...exitHandlers} />;
  return (
    <Viewfinder
      onNumberConfirmed={handleNumberConfirmed}
      onScansFailed={() => setFailure('failed')}
      onError={handleError}
      {...exitHandlers}
    />
  );
}
