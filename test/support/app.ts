import { test as baseTest, expect, type Page } from '@playwright/test';
import { createQuadrantImage } from './images';

/** Drives the app through its accessible names. Covered screens are ignored. */
export class AppDriver {
  page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openApp(path = '/') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.dev);
  }

  loadLedger(ledger) {
    return this.page.evaluate((collection) => window.dev.load(collection), ledger);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).click();
  }

  pressDialogButton(name: string) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  /** Presses `buttonName` and answers the file chooser that it opens. */
  async chooseImages(buttonName: string, images: Buffer[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonName);
    const files = images.map((buffer, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    }));
    await (await fileChooser).setFiles(files);
  }

  async openRecord(image?: Buffer, source = 'Camera') {
    await this.pressButtons('Add pull');
    await this.chooseImages(source, [image ?? (await createQuadrantImage().jpeg().toBuffer())]);
  }

  /** Presses Save and waits until the form has closed. */
  async saveForm() {
    await this.pressButtons('Save');
    await expect(this.getButton('Save')).toBeHidden();
  }

  async recordPull(valuesByLabel: Record<string, string>, image?: Buffer) {
    await this.openRecord(image);
    await this.fillFields(valuesByLabel);
    await this.saveForm();
  }

  async expectStats(
    expectedFigures: Partial<Record<'spend' | 'pulls' | 'new' | 'duplicates', string>>,
  ) {
    for (const [name, expected] of Object.entries(expectedFigures)) {
      await expect(this.page.getByTestId(`stats-${name}`)).toHaveText(expected);
    }
  }

  queryRows(statement: string) {
    return this.page.evaluate((text) => window.dev.queryRows(text), statement);
  }

  listFiles() {
    return this.page.evaluate(() => window.dev.listFiles());
  }

  async readStoredFile(path: string) {
    const dataUrl = await this.page.evaluate(async (filePath) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(window.dev.getFileUri(filePath))).blob());
      return new Promise<string>((resolve) => (reader.onload = () => resolve(reader.result)));
    }, path);
    return Buffer.from(dataUrl.split(',')[1], 'base64');
  }

  /** Returns the main photo of each item, in creation order. */
  async readItemPhotos() {
    const rows = await this.queryRows('select photo_path from items order by rowid');
    return Promise.all(rows.map(([photoPath]) => this.readStoredFile(photoPath)));
  }
}

/** `app` is an opened, empty app. An external request or an uncaught error fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, runTest) => {
    const violations = [];
    context.on('weberror', (event) => violations.push(`Uncaught error: ${event.error().stack}`));
    context.on('request', (request) => {
      const { protocol, hostname, href } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        violations.push(`External request: ${href}`);
    });
    const app = new AppDriver(page);
    await app.openApp();
    await runTest(app);
    expect(violations).toEqual([]);
  },
});

export { expect };
