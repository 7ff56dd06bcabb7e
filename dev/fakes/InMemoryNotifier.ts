import type { Notifier } from '@/types/services';

export interface NotifierMessage {
  entryId: string;
  message: string;
}

export class InMemoryNotifier implements Notifier {
  readonly messages: NotifierMessage[] = [];

  constructor(private readonly onSend?: (message: string) => void) {}

  async requestPermission(): Promise<void> {}

  async send(entryId: string, message: string): Promise<void> {
    this.messages.push({ entryId, message });
    this.onSend?.(message);
  }
}
