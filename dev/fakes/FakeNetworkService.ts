import type { NetworkService } from '@/types/services';

type Listener = (isConnected: boolean) => void;

/** Reports changes of connectivity. It blocks no request. */
export class FakeNetworkService implements NetworkService {
  private isConnected = true;
  private readonly listeners = new Set<Listener>();

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
