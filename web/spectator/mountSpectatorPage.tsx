import { parseShareLink } from '@/lib/contracts/shareLink';
import { mountPage } from '@/web/shared/mountPage';
import {
  createSpectatorGateway,
  type SpectatorClients,
} from '@/web/spectator/gateway';
import { SpectatorPage } from '@/web/spectator/SpectatorPage';
import { SpectatorSession } from '@/web/spectator/SpectatorSession';
import { getViewerId } from '@/web/spectator/viewerStorage';

import '@/web/spectator/spectator.css';

export function mountSpectatorPage(clients: SpectatorClients): void {
  const session = new SpectatorSession(createSpectatorGateway(clients), {
    viewerId: getViewerId(),
    isVisible: () => !document.hidden,
  });
  const openCurrentLink = () => session.openLink(parseShareLink(location.hash));

  window.addEventListener('hashchange', openCurrentLink);
  for (const eventName of ['visibilitychange', 'online', 'offline'])
    window.addEventListener(eventName, session.checkConnection);
  openCurrentLink();
  mountPage(<SpectatorPage session={session} />);
}
