import type { BrowserContext } from '@playwright/test';

/** Collects the console errors and uncaught exceptions of browser contexts. */
export class BrowserErrors {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext) {
    context.on('weberror', (webError) =>
      this.messages.push(String(webError.error())),
    );
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.messages.push(`${message.text()} (${message.location().url})`);
    });
  }

  /** For an error that the test causes on purpose. `pattern` is matched against `text (url)`. */
  allowError(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  /** Chromium logs each 4xx response, which is how a function refuses a call. */
  allowRefusal(callable: { name: string }) {
    this.allowError(new RegExp(`status of 4\\d\\d .*/${callable.name}\\)$`));
  }

  getUnexpectedErrors() {
    return this.messages.filter(
      (message) =>
        !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
