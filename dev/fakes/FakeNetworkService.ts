import { createEmitter } from '@/lib/async/emitter';
import type { NetworkService } from '@/types/services';

/** Reports changes of connectivity. It blocks no request. */
export class FakeNetworkService implements NetworkService {
  private isConnected = true;
  private readonly emitter = createEmitter<boolean>();

  subscribe = this.emitter.subscribe;

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.emitter.emit(isConnected);
  }
}
