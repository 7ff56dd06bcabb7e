import type { ShareService } from '@/types/services';

export type SharedLink = Parameters<ShareService['shareLink']>[0];

export class FakeShareService implements ShareService {
  readonly links: SharedLink[] = [];

  constructor(private readonly onShare?: (link: SharedLink) => void) {}

  async shareLink(link: SharedLink): Promise<void> {
    this.links.push(link);
    this.onShare?.(link);
  }
}
