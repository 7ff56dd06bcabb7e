import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BibBadge } from '@/app/events/BibBadge';
import {
  describeSharing,
  formatEventDate,
  SHARE_MODES,
} from '@/app/events/eventTexts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/design';
import type { JoinedEvent } from '@/types/live';

export function EventListItem({ event, entry }: JoinedEvent) {
  const navigation = useNavigation();
  const dateText = formatEventDate(event.date);
  const status = describeSharing(entry);
  const statusLabel = status?.title ?? SHARE_MODES[entry.shareMode].label;
  return (
    <Touchable
      aria-label={`${event.name}, ${dateText}, bib ${entry.bib}, ${statusLabel}`}
      onPress={() =>
        navigation.navigate('EventDetail', { eventCode: event.code })
      }
    >
      <Card style={styles.card}>
        <BibBadge bib={entry.bib} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {dateText}
          </AppText>
          <View style={styles.status}>
            <Chip
              label={statusLabel}
              icon={status?.icon ?? 'eye-outline'}
              tone={status?.tone}
            />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1 },
  status: { flexDirection: 'row', marginTop: SPACING.xs },
});
