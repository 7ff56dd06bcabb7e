import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/Icon';
import type { StatusText } from '@/components/ui/Notice';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

/** A row of a `RowGroup` that states something and cannot be pressed. */
export function StatusRow({
  children,
  ...status
}: StatusText & { children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View accessible style={styles.row}>
        <IconBadge name={status.icon} color={colors[status.tone]} size={38} />
        <View style={styles.text}>
          <AppText variant="strong">{status.title}</AppText>
          <AppText variant="small" color="textMuted">
            {status.message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
