import {
  mdiHistory,
  mdiLinkVariant,
  mdiLinkVariantOff,
  mdiWifiOff,
} from '@mdi/js';
import { useSyncExternalStore } from 'react';

import { MessageCard, SkeletonCards } from '@/web/shared/Card';
import { Page } from '@/web/shared/Page';
import { RideView } from '@/web/spectator/RideView';
import type { SpectatorSession } from '@/web/spectator/SpectatorSession';
import { TeamCodeForm } from '@/web/spectator/TeamCodeForm';

const MESSAGES = {
  unreachable: {
    icon: mdiWifiOff,
    title: 'Can’t reach Wheelwake',
    message: 'Check your signal. This page keeps trying by itself.',
  },
  link_incomplete: {
    icon: mdiLinkVariant,
    title: 'This link is incomplete',
    message:
      'Open the whole link from the rider’s message, or ask them to send it again.',
  },
  link_invalid: {
    icon: mdiLinkVariantOff,
    title: 'Link no longer valid',
    message: 'Ask the rider for a new link.',
  },
  track_expired: {
    icon: mdiHistory,
    title: 'This ride is over',
    message: 'Its live track has been erased.',
  },
};

export function SpectatorPage({ session }: { session: SpectatorSession }) {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  if (state.status === 'watching') {
    const { shareId, ride } = state;
    return <RideView key={shareId} shareId={shareId} ride={ride} />;
  }
  return (
    <Page>
      {state.status === 'loading' ? (
        <SkeletonCards label="Finding the rider" />
      ) : state.status === 'team_code_required' ? (
        <TeamCodeForm onSubmit={session.submitTeamCode} />
      ) : (
        <MessageCard {...MESSAGES[state.status]} />
      )}
    </Page>
  );
}
