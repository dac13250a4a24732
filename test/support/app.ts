import { test as baseTest, expect } from '@playwright/test';
import { AppDriver as BaseDriver } from '../../scripts/app-driver';
import { createQuadrantImage } from './images';

/** Adds test images, assertions and access to the stored data. */
export class AppDriver extends BaseDriver {
  async openRecord(image?: Buffer, source = 'Camera') {
    await this.pressButtons('Add pull');
    await this.chooseImages(source, [image ?? (await createQuadrantImage().jpeg().toBuffer())]);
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
