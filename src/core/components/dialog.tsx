import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useDisplayMetrics, useIsLargeText } from '../device/display-metrics';
import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

const PADDING = SPACING.lg + SPACING.xs;

interface DialogProps extends PropsWithChildren {
  readonly title: string;
  readonly message?: string;
  /**
   * Called by the close button, a press outside and Android's back button. Without it, the dialog
   * cannot be dismissed.
   */
  readonly onClose?: () => void;
  /** The main buttons, which stay visible while the rest of the dialog scrolls. */
  readonly footer?: ReactNode;
}

/** A modal panel at the bottom of the screen. Render it only while it is open. */
export function Dialog({ title, message, onClose, footer, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { insets } = useDisplayMetrics();
  const isLargeText = useIsLargeText();
  const margins = { marginTop: insets.top, marginBottom: Math.max(insets.bottom, SPACING.sm) };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, margins, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              footer !== undefined && styles.contentAboveFooter,
            ]}
          >
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="headline"
                weight="bold"
                style={[styles.title, !isLargeText && styles.enlargedTitle]}
              >
                {title}
              </AppText>
              {onClose && (
                <IconButton icon={X} variant="muted" label={t('common.close')} onPress={onClose} />
              )}
            </View>
            {message !== undefined && (
              <AppText
                variant={isLargeText ? 'secondary' : 'body'}
                color="textSecondary"
                style={styles.message}
              >
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    marginHorizontal: SPACING.sm,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: PADDING },
  contentAboveFooter: { paddingBottom: 0 },
  footer: { gap: SPACING.md, padding: PADDING, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  title: { flex: 1, alignSelf: 'center' },
  enlargedTitle: { fontSize: 20, lineHeight: 26 },
  message: { marginBottom: SPACING.xs },
});
