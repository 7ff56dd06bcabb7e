import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { StatusText } from '@/components/ui/Notice';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

/** A notice inside a card or a dialog. */
export function StatusNote({ icon, tone, title, message }: StatusText) {
  const { colors } = useTheme();
  return (
    <View accessible role="status" aria-live="polite" style={styles.note}>
      <Icon name={icon} color={colors[tone]} />
      <View style={styles.text}>
        <AppText variant="strong" color={tone}>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  text: { flex: 1 },
});
