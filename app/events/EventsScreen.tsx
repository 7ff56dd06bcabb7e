import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function EventsScreen() {
  return (
    <Screen title="Events">
      <EmptyState
        icon="flag-checkered"
        title="No events"
        message="You haven’t joined an event. Nobody can watch your training rides: they stay on this phone."
      />
    </Screen>
  );
}
