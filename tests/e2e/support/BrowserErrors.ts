import type { BrowserContext } from '@playwright/test';

/** Collects console errors and uncaught exceptions from every page of a test. */
export class BrowserErrors {
  private readonly seen: string[] = [];
  // The app still tries a server on its own machine when a test takes the browser offline.
  private readonly allowed: RegExp[] = [/ERR_INTERNET_DISCONNECTED/];

  watch(context: BrowserContext) {
    context.on('weberror', (error) =>
      this.seen.push(error.error().stack || String(error.error())),
    );
    context.on('console', (message) => {
      if (message.type() === 'error')
        this.seen.push(`${message.text()} ${message.location().url}`);
    });
    return context;
  }

  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  unexpected() {
    return this.seen.filter(
      (text) => !this.allowed.some((pattern) => pattern.test(text)),
    );
  }
}
