import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { IconCircle } from '@/core/components/icon-circle';
import { ListRow } from '@/core/components/list-row';
import { Touchable } from '@/core/components/touchable';
import { useIsLargeText } from '@/core/device/display-metrics';
import { getPlanHref } from '@/core/navigation/hrefs';
import { MIN_TOUCH_TARGET, SPACING } from '@/core/theme/tokens';
import { useTripSummary } from '@/features/planning/data/use-trip-summary';
import { toTripEndpoint } from '@/features/saved-places/data/saved-place-messages';
import { useSavedPlaces } from '@/features/saved-places/data/saved-place-store';
import { SAVED_PLACE_STYLES } from '@/features/saved-places/data/saved-place-styles';
import {
  listUnsavedKinds,
  type SavedPlace,
  type SavedPlaceKind,
} from '@/features/saved-places/domain/saved-place';

const SHORTCUT_COUNT = 2;

interface ShortcutProps {
  readonly kind: SavedPlaceKind;
  readonly title: string;
  readonly detail: string;
  /** Defaults to `detail`. */
  readonly spokenDetail?: string;
  readonly isDetailEmphasized?: boolean;
  readonly hint?: string;
  readonly onPress: () => void;
}

function Shortcut(props: ShortcutProps): ReactNode {
  const { kind, title, detail, spokenDetail = detail, isDetailEmphasized, hint, onPress } = props;
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={`${title}, ${spokenDetail}`}
      hint={hint}
      onPress={onPress}
      style={[styles.shortcut, !isLargeText && styles.fill]}
    >
      <IconCircle {...SAVED_PLACE_STYLES[kind]} size={32} />
      <View style={styles.fill}>
        <AppText variant="secondary" weight="semibold" numberOfLines={isLargeText ? undefined : 1}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isDetailEmphasized ? 'primary' : 'textSecondary'}
          // A summary has no line limit, because truncation would cut off its time.
          numberOfLines={isLargeText || props.spokenDetail ? undefined : 2}
        >
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

function SavedPlaceShortcut({ place }: { readonly place: SavedPlace }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const summary = useTripSummary(place);
  const destination = toTripEndpoint(t, place);
  return (
    <Shortcut
      kind={place.kind}
      title={destination.name}
      detail={summary?.text ?? place.name}
      spokenDetail={summary?.spokenText}
      isDetailEmphasized={summary?.isCountdown}
      hint={t('savedPlaces.planHint')}
      onPress={() => router.navigate(getPlanHref({ destination }))}
    />
  );
}

/**
 * Shows the first saved places. A free position offers to set Home or Work, except with large text,
 * where those offers would push the arrivals off the screen.
 */
export function PlaceShortcuts(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const places = useSavedPlaces();
  const shortcuts = places
    .slice(0, SHORTCUT_COUNT)
    .map((place) => <SavedPlaceShortcut key={place.id} place={place} />);
  const unsavedKinds = listUnsavedKinds(places).slice(0, SHORTCUT_COUNT - shortcuts.length);
  const openSavedPlaces = (): void => router.navigate('/places');

  if (isLargeText) {
    return (
      <View style={styles.stack}>
        {shortcuts}
        <ListRow title={t('savedPlaces.title')} onPress={openSavedPlaces} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {shortcuts}
      {unsavedKinds.map((kind) => (
        <Shortcut
          key={kind}
          kind={kind}
          title={t(`savedPlaces.kinds.${kind}`)}
          detail={t('savedPlaces.setAddress')}
          onPress={() => router.navigate({ pathname: '/places/edit', params: { kind } })}
        />
      ))}
      <IconButton
        icon={places.length > SHORTCUT_COUNT ? Ellipsis : Plus}
        variant="muted"
        label={t('savedPlaces.title')}
        onPress={openSavedPlaces}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingLeft: SPACING.xs },
  stack: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
  },
  fill: { flex: 1 },
});
