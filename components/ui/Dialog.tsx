import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { Tone } from '@/components/ui/Chip';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/design';
import { useDialog } from '@/hooks/useDialog';
import { useDialogFocus } from '@/hooks/useDialogFocus';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useTheme } from '@/hooks/useTheme';

export interface DialogProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  message?: string;
}

/** The frame of every dialog. A touch outside it does not close it, so typed text is not lost by accident. */
export function Dialog({
  title,
  icon,
  tone = 'accent',
  message,
  children,
}: DialogProps & { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const { closeDialog } = useDialog();
  const { top, bottom } = useSafeAreaInsets();
  const titleRef = useDialogFocus();
  useDismissKey(closeDialog);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerStyle={styles.backdrop}
      >
        <Card
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeDialog}
          style={[
            styles.card,
            // In dark mode the scrim alone does not separate the dialog from the cards behind it.
            isDark && { boxShadow: `0 0 0 1px ${colors.border}` },
          ]}
        >
          <View style={[styles.toneBar, { backgroundColor: colors[tone] }]} />
          <View style={styles.introduction}>
            <IconBadge name={icon} color={colors[tone]} size={52} />
            <View
              ref={titleRef}
              accessible
              role="heading"
              tabIndex={Platform.select({ web: -1 })}
              style={styles.title}
            >
              <AppText variant="heading" style={styles.text}>
                {title}
              </AppText>
            </View>
            {message && (
              <AppText color="textMuted" style={styles.text}>
                {message}
              </AppText>
            )}
          </View>
          {children}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  card: {
    width: '100%',
    maxWidth: 350,
    padding: 20,
    paddingTop: SPACING.xl,
    gap: SPACING.sm,
    overflow: 'hidden',
  },
  toneBar: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  title: { maxWidth: '100%', outlineStyle: 'solid', outlineWidth: 0 },
  text: { textAlign: 'center' },
});
