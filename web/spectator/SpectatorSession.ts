import { createEmitter } from '@/lib/async/emitter';
import { CallError } from '@/lib/contracts/failures';
import type { ShareLink } from '@/lib/contracts/shareLink';
import {
  FeedFollower,
  type LiveRide,
  type Viewer,
} from '@/web/spectator/FeedFollower';
import type { SpectatorGateway } from '@/web/spectator/gateway';
import {
  clearLinkStorage,
  readTeamToken,
  writeTeamToken,
} from '@/web/spectator/viewerStorage';

const FIRST_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 15_000;

export type SessionState =
  | {
      status:
        | 'loading'
        | 'unreachable'
        | 'link_incomplete'
        | 'link_invalid'
        | 'team_code_required'
        | 'track_expired';
    }
  | { status: 'watching'; shareId: string; ride: LiveRide };

/** Takes a link through the access check, and through it again whenever its feed closes. */
export class SpectatorSession {
  private state: SessionState = { status: 'loading' };
  private readonly emitter = createEmitter();
  private link: ShareLink | null = null;
  private follower: FeedFollower | null = null;
  /** Identifies the newest access check. Replies to the others are dropped. */
  private requestId = 0;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly gateway: SpectatorGateway,
    private readonly viewer: Viewer,
  ) {}

  getState = () => this.state;

  subscribe = this.emitter.subscribe;

  /** Drops all that is known of the current rider before it asks the server. */
  openLink(link: ShareLink | null): void {
    this.link = link;
    this.retryCount = 0;
    this.stopWatching(link ? 'loading' : 'link_incomplete');
    void this.authorizeWithRetry();
  }

  /** Rejects with a CallError if the code is refused or the server is unreachable. */
  submitTeamCode = (teamCode: string) => this.authorizeViewer(teamCode);

  /** Call when the page is shown or hidden, and when the network comes or goes. */
  checkConnection = (): void => {
    if (this.state.status === 'unreachable') void this.authorizeWithRetry();
    else this.follower?.checkConnection();
  };

  private setState(state: SessionState): void {
    this.state = state;
    this.emitter.emit();
  }

  private stopWatching(status: Exclude<SessionState['status'], 'watching'>) {
    this.follower?.stop();
    this.follower = null;
    this.setState({ status });
  }

  private async authorizeWithRetry(): Promise<void> {
    try {
      await this.authorizeViewer();
    } catch {
      if (!this.follower) this.setState({ status: 'unreachable' });
      this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** this.retryCount++;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(
      () => void this.authorizeWithRetry(),
      Math.min(delayMs, MAX_RETRY_DELAY_MS),
    );
  }

  private async authorizeViewer(teamCode?: string): Promise<void> {
    clearTimeout(this.retryTimer);
    const requestId = ++this.requestId;
    const { link, gateway, viewer } = this;
    if (!link) return;
    const { shareId } = link;
    try {
      const access = await gateway.authorizeSpectator({
        link,
        viewerId: viewer.viewerId,
        teamCode,
        teamToken: readTeamToken(shareId),
      });
      if (requestId !== this.requestId) return;
      if (access.teamToken) writeTeamToken(shareId, access.teamToken);
      this.follower?.stop();
      this.follower = new FeedFollower(gateway, access, viewer, {
        onChange: (ride) =>
          this.setState({ status: 'watching', shareId, ride }),
        onClosed: () => this.openLink(link),
        onOutdated: () => this.scheduleRetry(),
      });
    } catch (error) {
      if (requestId !== this.requestId) return;
      const reason = error instanceof CallError ? error.reason : null;
      if (reason === 'team_code_required') writeTeamToken(shareId, null);
      else if (reason === 'link_invalid' || reason === 'track_expired')
        clearLinkStorage(shareId);
      else throw error;
      this.stopWatching(reason);
    }
  }
}
