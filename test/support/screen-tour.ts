import { createI18n, type Language } from '../../src/ui/strings/i18n';
import type { AppDriver } from './app';
import { createGroupPhoto } from './group-photo';
import { createLedger } from './ledger';

const NAME_PADDING = { en: ' Limited Midnight Edition', ja: '期間限定スペシャルカラー版' };

/** Tours that together open every screen and dialog, and call `visit` on each. */
export function createTours(app: AppDriver, language: Language, visit: (name: string) => unknown) {
  const { page } = app;
  const { t } = createI18n(language);
  const padName = (name, length = 60) => name.padEnd(length, NAME_PADDING[language]);

  /** Presses `buttons`, each a string key or a pattern, then visits the result once `locator` shows. */
  async function openAndVisit(name: string, buttons: (string | RegExp)[], locator?) {
    await pressButtons(...buttons);
    await locator?.first().waitFor();
    await visit(name);
  }

  function pressButtons(...buttons: (string | RegExp)[]) {
    return app.pressButtons(...buttons.map((key) => (typeof key === 'string' ? t(key) : key)));
  }

  async function visitDialog(name: string, buttons: (string | RegExp)[]) {
    await openAndVisit(name, buttons, page.getByRole('dialog'));
    await app.pressDialogButton(t('common.cancel'));
  }

  async function openPullForm(menuKey: string, images: Buffer[]) {
    await pressButtons('common.addPull');
    await app.chooseImages(t(menuKey), images);
    await app.getButton(t('common.save')).waitFor();
  }

  /** Loads names and amounts at their limits. */
  function loadCollection() {
    const pullCounts = { [padName('Toast')]: 12, Bagel: 2, '': 1 };
    const ledger = createLedger([
      { name: 'Cat Hats', totalKinds: 1, pullCounts: { Chef: 1 } },
      { name: padName('Bakery'), totalKinds: 5, price: 100_000, pullCounts },
    ]);
    ledger.items[1].rarity = 'Secret';
    return app.loadLedger(ledger);
  }

  return {
    async emptyApp() {
      await openAndVisit('Catalogue', [], page.getByTestId('empty-state'));
      await openAndVisit('Add menu', ['common.addPull']);
      await openAndVisit(
        'New series',
        ['common.cancel', 'series.create'],
        page.getByRole('textbox'),
      );
      await openAndVisit('Shelves', ['common.close', 'common.views.shelves']);
      await openAndVisit('Stats', ['common.views.stats'], page.getByTestId('stats-spend'));
      await openAndVisit('Settings', ['common.views.settings']);
      await visitDialog('Budget', [new RegExp(t('budget.title'))]);
      await visitDialog('Rarity', ['settings.addRarity']);
      await visitDialog('Delete all data', ['settings.deleteAll']);
    },

    async records() {
      await loadCollection();
      await openAndVisit('Catalogue', [], app.getButton(/^Bakery/));
      await openAndVisit('Series Detail', [/^Bakery/], app.getButton(t('common.addPull')));
      await openAndVisit('Edit series', ['series.edit'], page.getByRole('radio'));
      await visitDialog('Delete series', ['series.delete']);
      await pressButtons('common.close');
      await app.getButton(/Bagel/).scrollIntoViewIfNeeded();
      await app
        .getButton(new RegExp(t('series.missing')))
        .first()
        .click();
      await visitDialog('Missing kind', []);
      await openAndVisit('Item Detail', [/Toast/], page.getByTestId('pull-list'));
      await openAndVisit('Edit item', ['items.edit'], page.getByRole('radio'));
      await pressButtons('common.close');
      await app.getButton(/2026/).first().click();
      await openAndVisit('Edit pull', [], page.getByRole('textbox'));
      await openAndVisit('Move pull', ['items.movePull'], page.getByRole('radio'));
    },

    async recording(photo?: Buffer) {
      photo ??= await createGroupPhoto(2);
      await loadCollection();
      await pressButtons(/^Bakery/);
      await openPullForm('common.camera', [photo]);
      await openAndVisit('Record', [], page.getByRole('radio'));
      await openAndVisit('Trace', ['common.traceToy'], page.getByLabel(t('trace.canvas')));
      await openAndVisit('Discard', ['common.close', 'common.close'], page.getByRole('dialog'));
      await pressButtons('forms.discard');
      await openPullForm('common.cutOut', [photo]);
      await openAndVisit('Cut-out review', [], page.getByRole('checkbox'));
      await pressButtons('common.close', 'forms.discard');
      await openPullForm('common.photos', [photo, Buffer.from('not an image')]);
      await openAndVisit('Bulk register', [], page.getByRole('alert'));
      await app.pressButtons(t('record.matchRow', { number: 1 }));
      await visitDialog('Same toy', []);
      await visit('Bulk rows');
      await visitDialog('Calendar', [new RegExp(`^${t('forms.date')}:`)]);
      await app.openApp();
      await openAndVisit('Draft', [], app.getButton(t('record.resumeDraft')));
    },

    async tradesAndStats() {
      await loadCollection();
      await openAndVisit('Duplicates', ['catalogue.duplicates', /Toast/]);
      await openAndVisit('Trade offers', ['trades.makeCard', 'trades.selectAll']);
      await openAndVisit('Trade wishlist', ['trades.next.offers']);
      await openAndVisit(
        'Trade card',
        ['trades.next.wishlist'],
        page.getByRole('img', { name: t('trades.previewLabel') }),
      );
      await app.openApp();
      await openAndVisit(
        'Stats',
        ['common.views.stats', 'stats.units.all'],
        page.locator('canvas'),
      );
      await page.getByRole('img', { name: t('stats.countChart.month') }).click();
      await visit('Stats charts');
      await openAndVisit('Journal', ['journal.title'], app.getButton(/¥100,000/));
    },

    async shelves() {
      await loadCollection();
      await openAndVisit('New shelf', ['common.views.shelves', 'shelves.newShelf']);
      await app.fillFields({ [t('shelves.name')]: padName('Display', 40) });
      await openAndVisit('Empty shelf', ['shelves.create'], page.locator('canvas'));
      await pressButtons('shelves.addItems');
      await page.getByRole('checkbox').first().click();
      await visit('Item picker');
      await openAndVisit('Shelf editor', ['shelves.add'], page.getByTestId('placement'));
      await openAndVisit('Background picker', ['shelves.background'], page.getByRole('radio'));
      await openAndVisit('Shelves', ['shelves.confirm', 'common.back'], app.getButton(/Display/));
      await openAndVisit('Shelf options', ['shelves.options'], page.getByRole('menuitem'));
    },
  };
}
