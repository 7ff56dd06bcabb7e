import { CallError } from '@/lib/contracts/failures';
import type { Feed, LivePosition, OpenFeed } from '@/lib/contracts/feed';
import {
  HEARTBEAT_INTERVAL_MS,
  type SpectatorAccess,
} from '@/lib/contracts/spectatorCalls';
import type { SpectatorGateway } from '@/web/spectator/gateway';
import { appendPosition, EMPTY_TRACK, type Track } from '@/web/spectator/track';

export const RECONNECT_INTERVAL_MS = 5000;

export interface LiveRide extends Pick<SpectatorAccess, 'event' | 'rider'> {
  feed: OpenFeed;
  track: Track;
  /** The server's clock minus the viewer's. */
  clockOffsetMs: number;
  isConnected: boolean;
}

export interface Viewer {
  viewerId: string;
  isVisible(): boolean;
}

interface Listener {
  onChange(ride: LiveRide): void;
  /** The feed closed, so the viewer may have lost access. */
  onClosed(): void;
  /** The event changed or the listener failed. Access is not in doubt. */
  onOutdated(): void;
}

/** Follows one feed: its listener, the backfill of missed positions, and the heartbeat. */
export class FeedFollower {
  private ride: LiveRide;
  /** The track is complete below this index. */
  private nextIndex: number;
  private isBackfilling = false;
  private isStopped = false;
  private heartbeatId = 0;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly gateway: SpectatorGateway,
    private readonly access: SpectatorAccess,
    private readonly viewer: Viewer,
    private readonly listener: Listener,
  ) {
    const { event, rider, feed, feedId, positions, serverNow } = access;
    this.ride = {
      event,
      rider,
      feed,
      track: EMPTY_TRACK,
      clockOffsetMs: serverNow - Date.now(),
      isConnected: true,
    };
    this.nextIndex = feed.positionCount;
    this.extendTrack(feed, positions);
    this.unsubscribe = gateway.subscribeToFeed(
      feedId,
      (nextFeed) => this.receiveFeed(nextFeed),
      listener.onOutdated,
    );
    // The access check counts as the first heartbeat.
    this.scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.heartbeatId++;
    clearTimeout(this.heartbeatTimer);
    this.unsubscribe();
  }

  checkConnection(): void {
    if (this.viewer.isVisible()) void this.gateway.reconnectFeed();
    void this.sendHeartbeat();
  }

  private updateRide(changes: Partial<LiveRide>): void {
    this.ride = { ...this.ride, ...changes };
    if (!this.isStopped) this.listener.onChange(this.ride);
  }

  /** The feed's position joins the track only once all before it have. */
  private extendTrack(feed: OpenFeed, history: LivePosition[] = []): void {
    let { track } = this.ride;
    const addPosition = (position: LivePosition) => {
      track = appendPosition(track, position, this.ride.event.restStops);
      this.nextIndex = Math.max(this.nextIndex, position.index + 1);
    };
    history.forEach(addPosition);
    if (feed.position?.index === this.nextIndex) addPosition(feed.position);
    this.updateRide({ feed, track });
  }

  private receiveFeed(feed: Feed): void {
    if (!feed.isOpen) return this.listener.onClosed();
    this.extendTrack(feed);
    void this.backfillTrack();
  }

  private async backfillTrack(): Promise<void> {
    if (this.isBackfilling) return;
    this.isBackfilling = true;
    try {
      while (!this.isStopped && this.ride.feed.positionCount > this.nextIndex) {
        const { positionCount } = this.ride.feed;
        const { positions } = await this.gateway.getMissedPositions({
          feedId: this.access.feedId,
          fromIndex: this.nextIndex,
        });
        this.nextIndex = Math.max(this.nextIndex, positionCount);
        this.extendTrack(this.ride.feed, positions);
      }
    } catch (error) {
      this.handleFailure(error);
    } finally {
      this.isBackfilling = false;
    }
  }

  private scheduleHeartbeat(delayMs: number): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => void this.sendHeartbeat(), delayMs);
  }

  private async sendHeartbeat(): Promise<void> {
    clearTimeout(this.heartbeatTimer);
    // A reply from before a sleep would set a wrong clock offset, so only the newest counts.
    const heartbeatId = ++this.heartbeatId;
    const isWatching = this.viewer.isVisible();
    try {
      const { serverNow, eventRevision } = await this.gateway.sendHeartbeat({
        feedId: this.access.feedId,
        viewerId: this.viewer.viewerId,
        isWatching,
      });
      if (heartbeatId !== this.heartbeatId || !isWatching) return;
      const { isConnected, feed } = this.ride;
      // A silent feed is a rider with no signal, or a stream that died with no error.
      const isSilent =
        feed.liveState === 'live' &&
        serverNow - feed.updatedAt > HEARTBEAT_INTERVAL_MS;
      if (!isConnected || isSilent) void this.gateway.reconnectFeed();
      this.updateRide({
        clockOffsetMs: serverNow - Date.now(),
        isConnected: true,
      });
      this.scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
      if (eventRevision === this.ride.event.revision) void this.backfillTrack();
      else this.listener.onOutdated();
    } catch (error) {
      if (heartbeatId === this.heartbeatId) this.handleFailure(error);
    }
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    if (error instanceof CallError && !error.isRetryable)
      return this.listener.onClosed();
    this.updateRide({ isConnected: false });
    if (this.viewer.isVisible()) this.scheduleHeartbeat(RECONNECT_INTERVAL_MS);
  }
}
