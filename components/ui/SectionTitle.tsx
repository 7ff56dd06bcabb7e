import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/design';

/** A heading on the screen colour, above a group of cards. */
export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      variant="label"
      color="onScreenMuted"
      role="heading"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
