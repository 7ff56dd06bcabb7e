import { createEmitter } from '@/lib/async/emitter';
import { CallError } from '@/lib/contracts/failures';
import type { ShareLink } from '@/lib/contracts/shareLink';
import { HEARTBEAT_INTERVAL_MS } from '@/lib/contracts/spectatorCalls';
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
const FIRST_RECHECK_DELAY_MS = 4000;
/** A refused page costs the server no more than an admitted one. */
export const MAX_RECHECK_DELAY_MS = HEARTBEAT_INTERVAL_MS;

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

/** Takes a link through the access check, and through it again whenever its feed closes or a refusal may have ended. */
export class SpectatorSession {
  private state: SessionState = { status: 'loading' };
  private readonly emitter = createEmitter();
  private link: ShareLink | null = null;
  private follower: FeedFollower | null = null;
  /** Identifies the newest access check. Replies to the others are dropped. */
  private requestId = 0;
  /** The server refused the link, but the rider can still admit it. */
  private isAwaitingAccess = false;
  private isSubmittingCode = false;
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
    this.isAwaitingAccess = false;
    this.retryCount = 0;
    this.stopWatching(link ? 'loading' : 'link_incomplete');
    void this.authorizeWithRetry();
  }

  /** Rejects with a CallError if the code is refused or the server is unreachable. */
  submitTeamCode = async (teamCode: string) => {
    this.isSubmittingCode = true;
    try {
      await this.authorizeViewer(teamCode);
    } finally {
      this.isSubmittingCode = false;
      if (this.isAwaitingAccess) this.scheduleRetry();
    }
  };

  /** Call when the page is shown or hidden, and when the network comes or goes. */
  checkConnection = (): void => {
    if (this.state.status === 'unreachable') void this.authorizeWithRetry();
    else if (this.isAwaitingAccess) this.recheckAccess();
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
      if (!this.follower && !this.isAwaitingAccess)
        this.setState({ status: 'unreachable' });
      this.scheduleRetry();
    }
  }

  /** Sends no team code, so it is never rate-limited. It would replace a submission in flight. */
  private recheckAccess(): void {
    if (this.viewer.isVisible() && !this.isSubmittingCode)
      void this.authorizeWithRetry();
  }

  private scheduleRetry(): void {
    const backoffFactor = 2 ** this.retryCount++;
    clearTimeout(this.retryTimer);
    this.retryTimer = this.isAwaitingAccess
      ? setTimeout(
          () => this.recheckAccess(),
          Math.min(
            backoffFactor * FIRST_RECHECK_DELAY_MS,
            MAX_RECHECK_DELAY_MS,
          ),
        )
      : setTimeout(
          () => void this.authorizeWithRetry(),
          Math.min(backoffFactor * FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS),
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
      this.isAwaitingAccess = false;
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
      else if (reason !== 'invite_required') throw error;
      this.isAwaitingAccess = reason !== 'link_invalid';
      if (this.isAwaitingAccess) this.scheduleRetry();
      this.stopWatching(reason === 'invite_required' ? 'link_invalid' : reason);
    }
  }
}
