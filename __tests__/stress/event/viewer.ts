import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';

import { signedOutClients } from '@/__tests__/helpers/emulatorViewer';
import { toElapsedS } from '@/__tests__/helpers/livePhone';
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  FIREBASE_OPTIONS,
} from '@/dev/firebase/emulatorSettings';
import { CallError } from '@/lib/contracts/failures';
import { createSpectatorGateway } from '@/web/spectator/gateway';
import { SpectatorSession } from '@/web/spectator/SpectatorSession';

/**
 * The page's session, with a Firestore connection of its own. Unlike the page it never stops listening
 * to a feed, so `latestReceivedS` shows what the server sends and not what the page chooses to ignore.
 */
export function createViewer(teamCode) {
  const firestore = getFirestore(initializeApp(FIREBASE_OPTIONS, randomUUID()));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, EMULATOR_PORTS.firestore);
  const gateway = createSpectatorGateway({ ...signedOutClients, firestore });
  const feedIds = new Set();
  let isOnline = true;

  function recordPositions({ positions = [], feed }) {
    viewer.latestReceivedS = Math.max(
      viewer.latestReceivedS,
      ...[positions, feed?.position ?? []].flat().map(toElapsedS),
    );
  }

  const wrapCall = (sendCall) => async (input) => {
    const output = isOnline && (await sendCall(input));
    if (output) recordPositions(output);
    if (!output || !isOnline) throw new CallError('unreachable');
    return output;
  };
  const getMissedPositions = wrapCall(gateway.getMissedPositions);

  const session = new SpectatorSession(
    {
      authorizeSpectator: wrapCall(gateway.authorizeSpectator),
      sendHeartbeat: wrapCall(gateway.sendHeartbeat),
      getMissedPositions,
      reconnectFeed: async () => isOnline && gateway.reconnectFeed(),
      subscribeToFeed(feedId, onFeed, onError) {
        let isSubscribed = true;
        feedIds.add(feedId);
        gateway.subscribeToFeed(
          feedId,
          (feed) => {
            recordPositions({ feed });
            if (isSubscribed) onFeed(feed);
          },
          () => isSubscribed && onError(),
        );
        return () => (isSubscribed = false);
      },
    },
    { viewerId: randomUUID(), isVisible: () => true },
  );

  function answerTeamPrompt() {
    if (session.getState().status === 'team_code_required')
      session
        .submitTeamCode(teamCode)
        .catch(() => setTimeout(answerTeamPrompt, 1000));
  }
  session.subscribe(answerTeamPrompt);

  const viewer = {
    link: null,
    latestReceivedS: -Infinity,
    getState: session.getState,
    openLink: (link) => session.openLink((viewer.link = link)),

    async setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      await (isOnline ? enableNetwork : disableNetwork)(firestore);
      session.checkConnection();
    },

    async requestKnownFeeds() {
      for (const feedId of feedIds) {
        await getMissedPositions({ feedId, fromIndex: 0 }).catch((error) => {
          if (error.reason !== 'link_invalid') throw error;
        });
      }
    },
  };
  return viewer;
}
