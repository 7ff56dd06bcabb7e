import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/Icon';
import type { NoticeProps } from '@/components/ui/Notice';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

type EmptyStateProps = Omit<NoticeProps, 'tone'> &
  Partial<Pick<NoticeProps, 'tone'>>;

/** Takes the place of a screen's content, and says what to do next. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <IconBadge name={icon} color={colors[tone]} size={64} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

export function LoadErrorState({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message="Nothing has been deleted. If your phone is out of storage, free some space, then try again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
