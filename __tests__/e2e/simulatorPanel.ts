import { expect, type Locator, type Page } from '@playwright/test';

import type { BuiltInRouteId } from '@/dev/routes/builtInRoutes';
import type { WorldState } from '@/dev/simulator/World';

/** Drives the simulator panel through its visible controls. */
export class SimulatorPanel {
  readonly panel: Locator;
  readonly status: Locator;

  constructor(private readonly page: Page) {
    this.panel = page.getByRole('region', { name: 'Simulator' });
    this.status = this.getControl('Playback status');
  }

  getControl(label: string) {
    return this.panel.getByLabel(label, { exact: true });
  }

  async selectRoute(routeId: BuiltInRouteId) {
    await this.getControl('Route').selectOption(routeId);
  }

  /** Resolves once the file is loaded or refused. */
  async loadFile(file: string | { name: string; buffer: Buffer }) {
    const input = this.panel.getByLabel('Load a GPX');
    await expect(input).toBeEnabled();
    await input.setInputFiles(
      typeof file === 'string'
        ? file
        : { ...file, mimeType: 'application/octet-stream' },
    );
    await expect(input).toHaveValue('');
    await expect(input).toBeEnabled();
  }

  async setPlaybackRate(rate: 1 | 2 | 5 | 10 | 20 | 50 | 100 | 200) {
    await this.getControl('Playback speed').selectOption(String(rate));
  }

  async setTimeFrozen(isFrozen: boolean) {
    await this.getControl('Freeze time').setChecked(isFrozen);
  }

  async setPermission(
    permission: WorldState['permission'],
    promptResult?: WorldState['promptResult'],
  ) {
    await this.getControl('Permission').selectOption(permission);
    if (promptResult)
      await this.getControl('Prompt answer').selectOption(promptResult);
  }

  async setPreciseLocation(isPrecise: boolean) {
    await this.getControl('Precise location').setChecked(isPrecise);
  }

  async setLocationServices(isEnabled: boolean) {
    await this.getControl('Location services').setChecked(isEnabled);
  }

  async setGpsQuality(quality: WorldState['gpsQuality']) {
    await this.getControl('GPS quality').selectOption(quality);
  }

  async setFrameWidth(width: WorldState['frameWidth']) {
    await this.getControl('Screen width').selectOption(String(width));
  }

  async setNetwork(isOnline: boolean) {
    await this.getControl('Network').setChecked(isOnline);
  }

  async setStorageFull(isFull: boolean) {
    await this.getControl('Storage full').setChecked(isFull);
  }

  async lockScreen() {
    await this.getControl('Screen locked').check();
  }

  async unlockScreen() {
    await this.getControl('Screen locked').uncheck();
  }

  async killApp() {
    await this.clickAndWaitForReload('Kill the app');
  }

  /** Restarts the app 7 simulated hours later. */
  async powerOff() {
    await this.clickAndWaitForReload('Power off');
  }

  async eraseAppData() {
    this.page.once('dialog', (dialog) => dialog.accept());
    await this.clickAndWaitForReload('Erase app data');
  }

  /** The fraction of the route's duration that has been played, from 0 to 1. */
  getProgress() {
    return this.getControl('Route progress').evaluate(
      (progress: HTMLProgressElement) => progress.position,
    );
  }

  async waitForProgress(fraction: number, timeoutMs = 90_000) {
    await expect
      .poll(() => this.getProgress(), { timeout: timeoutMs, intervals: [50] })
      .toBeGreaterThanOrEqual(fraction);
  }

  async waitForRouteEnd(timeoutMs = 90_000) {
    await expect(this.status).toContainText('Route finished', {
      timeout: timeoutMs,
    });
  }

  private async clickAndWaitForReload(buttonName: string) {
    await Promise.all([
      this.page.waitForEvent('load'),
      this.panel.getByRole('button', { name: buttonName }).click(),
    ]);
    await expect(this.panel).toBeVisible();
  }
}
