import BusFront from 'lucide-react-native/icons/bus-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CodeXml from 'lucide-react-native/icons/code-xml';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCity } from '@/core/api/city-context';
import { getAppVersion } from '@/core/app-config';
import { AccessibleGroup } from '@/core/components/accessible-group';
import { AppText } from '@/core/components/app-text';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { LogoMark } from '@/core/components/logo-mark';
import { Screen } from '@/core/components/screen';
import { SectionHeading } from '@/core/components/section-heading';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useOpenLink } from '@/core/navigation/use-open-link';
import { SPACING } from '@/core/theme/tokens';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

const PRIVACY_TOPICS = [
  { name: 'account', icon: ShieldCheck },
  { name: 'location', icon: MapPin },
  { name: 'cards', icon: CreditCard },
  { name: 'voice', icon: Mic },
  { name: 'taxi', icon: CarTaxiFront },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useFormatters();
  const { name: city, privacyPolicyUrl } = useCity();
  const openLink = useOpenLink();
  const tagline = t('settings.about.tagline', { city });
  const version = t('settings.about.version', { version: getAppVersion() });

  return (
    <Screen title={t('settings.about.title')}>
      <AccessibleGroup
        label={`${t('common.appName')}. ${tagline}. ${version}`}
        style={styles.identity}
      >
        <LogoMark size={72} />
        <AppText variant="title" style={styles.appName}>
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {tagline}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {version}
        </AppText>
      </AccessibleGroup>

      <SectionHeading title={t('settings.about.privacyHeading')} />
      <ListGroup>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.about.privacy.${name}Title`)}
            subtitle={t(`settings.about.privacy.${name}Text`)}
          />
        ))}
        {privacyPolicyUrl && (
          <ListRow
            role="link"
            icon={FileText}
            title={t('settings.about.privacyPolicy')}
            onPress={() => void openLink(privacyPolicyUrl)}
          />
        )}
      </ListGroup>

      <SectionHeading title={t('settings.about.creditsHeading')} />
      <ListGroup>
        <ListRow
          role="link"
          icon={MapIcon}
          tone="accent"
          title={t('settings.about.credits.mapTitle')}
          subtitle={t('settings.about.credits.mapText')}
          onPress={() => void openLink(OPENSTREETMAP_COPYRIGHT_URL)}
        />
        <ListRow
          icon={BusFront}
          tone="accent"
          title={t('settings.about.credits.transitTitle')}
          subtitle={t('settings.about.credits.transitText', { city })}
        />
        <ListRow
          icon={CodeXml}
          tone="accent"
          title={t('settings.about.credits.softwareTitle')}
          subtitle={t('settings.about.credits.softwareText')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingVertical: SPACING.md },
  appName: { marginTop: SPACING.sm },
});
