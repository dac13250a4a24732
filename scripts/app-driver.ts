import type { Locator, Page } from '@playwright/test';
import type { Ledger } from '../dev/sample/ledger';

/** Drives the app through its accessible names. Covered screens are ignored. */
export class AppDriver {
  page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.dev);
  }

  loadLedger(ledger: Ledger): Promise<void> {
    // Playwright transfers a string much faster than a large object.
    return this.page.evaluate((json) => window.dev.load(JSON.parse(json)), JSON.stringify(ledger));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  pressDialogButton(name: string): Promise<void> {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  selectOption(name: string): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  /** Presses `buttonName` and answers the file chooser that it opens. */
  async chooseImages(buttonName: string, images: Buffer[]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    const files = images.map((buffer, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    }));
    await (await fileChooser).setFiles(files);
  }

  /** Presses Save and waits until the form has closed. */
  async saveForm(): Promise<void> {
    await this.pressButtons('Save');
    await this.getButton('Save').waitFor({ state: 'hidden' });
  }
}
