import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '@/core/api/use-now';
import { IconButton } from '@/core/components/icon-button';
import { SheetHeader } from '@/core/components/map-screen/sheet-header';
import { useFormatters } from '@/core/i18n/use-formatters';
import type { TripRequest } from '@/core/transit/trip-request';

import { getEndpointName } from '../../data/itinerary-messages';
import { formatChosenTime, formatWalkingOptions } from '../../data/trip-option-messages';
import { EndpointFields } from './_endpoint-fields';
import { TripChips } from './_trip-chips';
import type { TripForm } from './use-trip-form';

interface CollapsibleFormProps {
  readonly form: TripForm;
  readonly trip: TripRequest;
}

/** The header of the results for large text, at which the expanded form would fill the sheet. */
export function CollapsibleForm({ form, trip }: CollapsibleFormProps): ReactNode {
  const formatters = useFormatters();
  const { t } = formatters;
  const now = useNow(60_000);
  const [isExpanded, setIsExpanded] = useState(false);
  const details = [
    trip.origin !== 'currentLocation' && t('planning.share.from', trip.origin),
    formatChosenTime(formatters, trip.time, now),
    formatWalkingOptions(t, trip.options),
  ].filter(Boolean);

  return (
    <SheetHeader
      title={getEndpointName(formatters, trip.destination)}
      subtitle={isExpanded || details.length === 0 ? undefined : details.join(' · ')}
      actions={
        <IconButton
          icon={isExpanded ? ChevronUp : Pencil}
          variant="muted"
          label={t('planning.editTrip')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {isExpanded && (
        <>
          <EndpointFields form={form} style={styles.fields} />
          <TripChips form={form} />
        </>
      )}
    </SheetHeader>
  );
}

const styles = StyleSheet.create({
  fields: { paddingLeft: 0, paddingRight: 0, boxShadow: [] },
});
