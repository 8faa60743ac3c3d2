import type { Fare } from '@ochava/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bike from 'lucide-react-native/icons/bike';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { SectionHeading } from '@/core/components/section-heading';
import { TransitCardSurface } from '@/core/components/transit-card-surface';
import { useIsLargeText } from '@/core/device/display-metrics';
import type { Formatters } from '@/core/i18n/formatters';
import { useFormatters } from '@/core/i18n/use-formatters';
import { ON_CARD_COLOR } from '@/core/theme/colors';
import { SPACING } from '@/core/theme/tokens';

function formatFare(
  { t, formatMoney, formatSpokenMoney }: Formatters,
  { name, amount, validity }: Fare,
): { price: string; label: string } {
  const freeText = amount === 0 ? t('fares.free') : null;
  return {
    price: freeText ?? formatMoney(amount),
    label: [name, freeText ?? formatSpokenMoney(amount), validity].filter(Boolean).join(', '),
  };
}

function BusFareCard({ fare }: { readonly fare: Fare }): ReactNode {
  const { price, label } = formatFare(useFormatters(), fare);

  const isLargeText = useIsLargeText();
  return (
    <AccessibleGroup label={label}>
      <TransitCardSurface style={styles.card}>
        <AppText variant="headline" style={[styles.cardText, styles.cardTitle]}>
          {fare.name}
        </AppText>
        <AppText
          variant={isLargeText ? 'title' : 'balance'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.cardText}
        >
          {price}
        </AppText>
        <AppText variant="secondary" style={styles.cardText}>
          {fare.validity}
        </AppText>
      </TransitCardSurface>
    </AccessibleGroup>
  );
}

function FareRow({ fare }: { readonly fare: Fare }): ReactNode {
  const { price, label } = formatFare(useFormatters(), fare);
  const isBikeFare = useCity().fareRules.bikeFareId === fare.id;
  return (
    <ListRow
      icon={isBikeFare ? Bike : Ticket}
      tone={isBikeFare ? 'bike' : 'primary'}
      title={fare.name}
      subtitle={fare.validity}
      trailing={
        <AppText variant="headline" weight="bold">
          {price}
        </AppText>
      }
      label={label}
    />
  );
}

export function FareTable({ fares }: { readonly fares: readonly Fare[] }): ReactNode {
  const { t, formatDuration } = useFormatters();
  const { name, currency, fareRules } = useCity();
  const busFare = fares.find((fare) => fare.id === fareRules.busFareId);
  const otherFares = fares.filter((fare) => fare !== busFare);

  return (
    <>
      {busFare && <BusFareCard fare={busFare} />}
      {fareRules.freeTransferCount > 0 && fareRules.transferWindowMin > 0 && (
        <Banner
          tone="primary"
          icon={ArrowLeftRight}
          title={t('fares.transfers.title', { count: fareRules.freeTransferCount })}
          message={t('fares.transfers.message', {
            duration: formatDuration(fareRules.transferWindowMin),
          })}
        />
      )}
      {otherFares.length > 0 && (
        <>
          <SectionHeading title={t('fares.otherFares')} />
          <ListGroup>
            {otherFares.map((fare) => (
              <FareRow key={fare.id} fare={fare} />
            ))}
          </ListGroup>
        </>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('fares.currencyNote', { city: name, currency })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl },
  cardTitle: { marginRight: SPACING.xl, marginBottom: SPACING.sm },
  cardText: { color: ON_CARD_COLOR },
});
