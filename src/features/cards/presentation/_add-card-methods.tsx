import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ListGroup } from '@/core/components/list-group';
import { ListRow } from '@/core/components/list-row';
import { useIsLargeText } from '@/core/device/display-metrics';
import { useFormatters } from '@/core/i18n/use-formatters';
import { SPACING } from '@/core/theme/tokens';

import { CardsIllustration } from './_cards-illustration';

const METHODS = [
  { name: 'type', icon: Keyboard, href: '/cards/number' },
  { name: 'scan', icon: ScanLine, href: '/cards/scan' },
  { name: 'find', icon: IdCard, href: '/cards/find' },
] as const;

interface AddCardMethodsProps {
  readonly title?: string;
  readonly message: string;
}

export function AddCardMethods({ title, message }: AddCardMethodsProps): ReactNode {
  const { t } = useFormatters();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const align = isLargeText ? undefined : 'center';
  return (
    <>
      {!isLargeText && <CardsIllustration />}
      <View style={!isLargeText && styles.texts}>
        {title !== undefined && (
          <AppText role="heading" variant={isLargeText ? 'headline' : 'title'} align={align}>
            {title}
          </AppText>
        )}
        <AppText variant={isLargeText ? 'caption' : 'body'} color="textSecondary" align={align}>
          {message}
        </AppText>
      </View>
      <ListGroup>
        {METHODS.map(({ name, icon, href }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`cards.methods.${name}.title`)}
            subtitle={t(`cards.methods.${name}.subtitle`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm, marginBottom: SPACING.lg, paddingHorizontal: SPACING.xl },
});
