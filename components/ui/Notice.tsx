import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { Tone } from '@/components/ui/Chip';
import { IconBadge, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

export interface StatusText {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export interface NoticeProps extends StatusText {
  action?: ButtonProps;
}

/** A card that states a condition, and what to do about it. */
export function Notice({ icon, tone, title, message, action }: NoticeProps) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? `${title}. ${message}` : null);
  return (
    <Card role={tone === 'error' ? 'alert' : undefined}>
      <View style={styles.row}>
        <IconBadge name={icon} color={colors[tone]} size={40} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="textMuted">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

/** Renders nothing without a `message`. */
export function FailureNotice({
  title,
  message,
}: {
  title: string;
  message: string | null | undefined;
}) {
  if (!message) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
