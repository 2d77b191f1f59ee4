import type { Locator, Page } from '@playwright/test';

/** The control panel shows only beside the phone. */
export const PANEL_VIEWPORT = { width: 900, height: 900 };

/** Drives the watch in the control panel. */
export class Watch {
  readonly panel: Locator;

  constructor(page: Page) {
    this.panel = page.getByRole('region', { name: 'Watch' });
  }

  getText(text: string) {
    return this.panel.getByText(text, { exact: true });
  }

  getRing(label: string) {
    return this.panel.getByRole('img', { name: label, exact: true });
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.panel.getByRole('button', { name, exact: true }).first().click();
    }
  }

  async setInRange(isInRange: boolean) {
    await this.panel.getByLabel('Phone in range').setChecked(isInRange);
  }
}
