import { applyTranslation, type NewsItem } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/core/api/use-now';
import { AppText } from '@/core/components/app-text';
import { TouchablePanel } from '@/core/components/panel';
import { Tag } from '@/core/components/tag';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES } from '@/core/theme/tokens';

const EXCERPT_MAX_LENGTH = 300;

interface NewsCardProps {
  readonly item: NewsItem;
  /** True for the newest item, whose card is larger and tinted. */
  readonly isFeatured?: boolean;
}

export function NewsCard({ item, isFeatured = false }: NewsCardProps): ReactNode {
  const { t, language, formatDay } = useFormatters();
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { title, body } = applyTranslation(item, language);
  const day = formatDay(item.publishedAt, useNow(60_000));

  return (
    <TouchablePanel
      label={`${title}, ${day}`}
      onPress={() => router.navigate({ pathname: '/news/[id]', params: { id: item.id } })}
      style={[styles.card, isFeatured && { backgroundColor: colors.accentTint }]}
    >
      <View style={styles.dateRow}>
        <View style={styles.date}>
          {isFeatured ? (
            <Tag icon={Newspaper} tone="accent" text={`${t('news.latest')} · ${day}`} />
          ) : (
            <Tag tone="accent" text={day} />
          )}
        </View>
        <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />
      </View>
      <AppText variant={isFeatured && !isLargeText ? 'title' : 'headline'}>{title}</AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={isFeatured ? 3 : 2}>
        {body.slice(0, EXCERPT_MAX_LENGTH).replace(/\s+/g, ' ')}
      </AppText>
    </TouchablePanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
