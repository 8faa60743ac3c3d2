import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useNow } from '@/core/api/use-now';
import { useFormatters } from '@/core/i18n/use-formatters';

import { hasArrived } from '../domain/guidance-state';
import { useGuidanceService } from './guidance-service';
import { formatInstruction } from './instruction-text';

interface RunningTrip {
  readonly destinationName: string;
  /** The current instruction, such as "Get off in 2 stops". */
  readonly instructionText: string;
}

export function useRunningTrip(): RunningTrip | null {
  const formatters = useFormatters();
  const now = useNow();
  return useStore(
    useGuidanceService().store,
    useShallow(({ guidance }) => {
      if (!guidance || hasArrived(guidance)) return null;
      const { title, summary } = formatInstruction(guidance, now, formatters);
      return { destinationName: guidance.destinationName, instructionText: summary ?? title };
    }),
  );
}
