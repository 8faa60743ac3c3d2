import type { BikeStation, PlatformUrls } from '@ochava/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/core/components/banner';
import { ListRow } from '@/core/components/list-row';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useTheme } from '@/core/theme/theme';
import { ICON_SIZES } from '@/core/theme/tokens';

import { getStationProblem } from '../domain/station-availability';

/** Lists this platform's app link first, and then the web page. */
function listUrls({ android, ios, web }: PlatformUrls = {}): string[] {
  return [Platform.select({ android, ios }), web].filter((url) => url !== undefined);
}

/** Resolves to false if no app opens any of `urls`. */
async function openFirstUrl(urls: readonly string[]): Promise<boolean> {
  for (const url of urls) {
    const isOpened = await Linking.openURL(url).then(
      () => true,
      () => false,
    );
    if (isOpened) return true;
  }
  return false;
}

/** Rows that open the operator's app or site, where the feed gives its addresses. */
export function OperatorLinks({ station }: { readonly station: BikeStation }): ReactNode {
  const { t } = useFormatters();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const unlockUrls = getStationProblem(station, 'bikes') ? [] : listUrls(station.unlockUrls);
  const links = [
    { name: 'unlock', icon: LockOpen, urls: unlockUrls },
    { name: 'signUp', icon: UserPlus, urls: listUrls(station.signUpUrls) },
  ] as const;

  return (
    <>
      {links
        .filter(({ urls }) => urls.length > 0)
        .map(({ name, icon, urls }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            tone="bike"
            title={t(`bikes.operator.${name}`)}
            subtitle={t('bikes.operator.opensOperator')}
            trailing={<ExternalLink size={ICON_SIZES.inline} color={colors.textSecondary} />}
            onPress={() => void openFirstUrl(urls).then((isOpened) => setHasFailed(!isOpened))}
          />
        ))}
      {hasFailed && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('bikes.operator.failedTitle')}
          message={t('bikes.operator.failedMessage')}
        />
      )}
    </>
  );
}
