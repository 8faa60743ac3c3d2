import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useAppCore } from '@/core/app-core';
import { IconButton } from '@/core/components/icon-button';
import { useFormatters } from '@/core/i18n/use-formatters';

import type { ItinerarySelection } from '../data/planning-store';
import { formatSharedItinerary } from '../data/shared-itinerary';

/** An icon button for a sheet's header. */
export function ShareButton(selection: ItinerarySelection): ReactNode {
  const formatters = useFormatters();
  const { shareText } = useAppCore();
  return (
    <IconButton
      icon={Share}
      variant="muted"
      label={formatters.t('planning.share.label')}
      onPress={() => shareText(formatSharedItinerary(formatters, selection))}
    />
  );
}
