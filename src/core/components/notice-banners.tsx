import type { Notice, NoticeSubject } from '@ochava/contract';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type NoticeInterval, useNotices } from '../api/use-notices';
import { useIsLargeText } from '../device/display-metrics';
import { useFormatters } from '../i18n/use-formatters';
import { getAlertHref } from '../navigation/hrefs';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import {
  describeNoticeEffect,
  getNoticeTitle,
  listDistinctNotices,
} from '../transit/notice-messages';
import { NOTICE_ICONS } from './alert-kind-styles';
import { AppText } from './app-text';
import { Touchable } from './touchable';

const COLLAPSED_NOTICE_COUNT = 2;

function NoticeBanner({ notice }: { readonly notice: Notice }): ReactNode {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const Icon = NOTICE_ICONS[notice.effect];
  const effect = describeNoticeEffect(formatters, notice);
  const title = getNoticeTitle(formatters, notice);
  return (
    <Touchable
      label={`${effect}: ${title}`}
      onPress={() => router.navigate(getAlertHref(notice.id))}
      style={[styles.banner, { backgroundColor: colors.neutralTint }]}
    >
      {!isLargeText && <Icon size={ICON_SIZES.medium} color={colors.textSecondary} />}
      <View style={styles.text}>
        <AppText variant="secondary" numberOfLines={isLargeText ? 4 : 2}>
          <AppText variant="secondary" weight="semibold">
            {effect}
          </AppText>
          {` · ${title}`}
        </AppText>
      </View>
      <ChevronRight size={ICON_SIZES.small} color={colors.textSecondary} />
    </Touchable>
  );
}

interface NoticeBannersProps {
  readonly subject: NoticeSubject;
  /** Defaults to now. */
  readonly interval?: NoticeInterval;
}

/** Shows the notices about a stop, a line or a ride, and nothing if there are none. */
export function NoticeBanners({ subject, interval }: NoticeBannersProps): ReactNode {
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const notices = listDistinctNotices(formatters, useNotices(subject, interval));
  const shownNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_NOTICE_COUNT);
  const count = notices.length - shownNotices.length;
  const moreText = formatters.t('alerts.moreNotices', { count });
  return (
    <>
      {shownNotices.map((notice) => (
        <NoticeBanner key={notice.id} notice={notice} />
      ))}
      {count > 0 && (
        <Touchable label={moreText} onPress={() => setIsExpanded(true)} style={styles.banner}>
          <AppText variant="secondary" weight="semibold" color="primary">
            {moreText}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.banner,
  },
  text: { flex: 1 },
});
