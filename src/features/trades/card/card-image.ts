import type { SkCanvas } from '@shopify/react-native-skia';
import type { TradeCard } from '../../../domain/trade-card';
import { type ExportedPng, renderExport, shareExport } from '../../../drawing/export-image';
import { fillEllipse, fillRect } from '../../../drawing/shapes';
import { loadTypeface } from '../../../drawing/typeface';
import type { Services, Size } from '../../../services';
import { brandColors } from '../../../ui/theme';
import { type Block, createCapsule, createColumn, createRow } from './blocks';
import { cardColors } from './colors';
import { type ColumnCount, createSection } from './section';
import { createTextBlockFactory, type TextBlockFactory } from './text-blocks';
import { createOfferTile, createWishlistTile } from './tiles';

const CARD_WIDTH = 1600;
const GAP = 48;
const WATERMARK_CLEARANCE = 156;
const TITLE_FONT_SIZE = 116;
const DOT_SPACING = 80;
const DOT_RADIUS = 14;

/** Lets Share reuse the image that the preview rendered. */
const pngsByCard = new WeakMap<TradeCard, ExportedPng>();

function getOfferColumnCount(offerCount: number): ColumnCount {
  if (offerCount === 1) return 1;
  if (offerCount === 2 || offerCount === 4) return 2;
  if (offerCount <= 6 || offerCount === 9) return 3;
  return offerCount <= 16 ? 4 : 5;
}

function getWishlistColumnCount(kindCount: number): ColumnCount {
  if (kindCount === 1) return 1;
  return kindCount <= 10 ? 2 : 3;
}

function createContent(services: Services, card: TradeCard, textFactory: TextBlockFactory): Block {
  const title = createRow(
    [
      createCapsule(TITLE_FONT_SIZE, brandColors.gold),
      textFactory.createText(card.title, TITLE_FONT_SIZE, cardColors.inverseText),
      createCapsule(TITLE_FONT_SIZE, cardColors.wishlistCapsule),
    ],
    GAP,
  );
  const offers = createSection(card.offers, {
    textFactory,
    accentColor: cardColors.offer,
    columnCount: getOfferColumnCount(card.offers.entries.length),
    createTile: (offer, options) => createOfferTile(services, offer, options),
  });
  const wishlist = createSection(card.wishlist, {
    textFactory,
    accentColor: cardColors.wishlist,
    columnCount: getWishlistColumnCount(card.wishlist.entries.length),
    createTile: createWishlistTile,
  });
  const blocks = [title, offers, wishlist].filter((block) => block !== null);
  return createColumn(blocks, GAP, 'center');
}

function drawBackdrop(canvas: SkCanvas, { width, height }: Size): void {
  fillRect(canvas, [0, 0, width, height], cardColors.backdrop);
  for (let rowIndex = 0; rowIndex * DOT_SPACING <= height + DOT_RADIUS; rowIndex += 1) {
    const startX = rowIndex % 2 === 0 ? 0 : DOT_SPACING / 2;
    for (let x = startX; x <= width; x += DOT_SPACING) {
      fillEllipse(canvas, [x, rowIndex * DOT_SPACING, DOT_RADIUS], cardColors.backdropDot);
    }
  }
}

async function renderCard(services: Services, card: TradeCard): Promise<ExportedPng> {
  const textFactory = createTextBlockFactory(await loadTypeface(services.files));
  try {
    const content = createContent(services, card, textFactory);
    const size = {
      width: CARD_WIDTH,
      height: Math.ceil(GAP + content.height + WATERMARK_CLEARANCE),
    };
    return await renderExport(services, size, async (canvas) => {
      drawBackdrop(canvas, size);
      await content.draw(canvas, (CARD_WIDTH - content.width) / 2, GAP);
    });
  } finally {
    textFactory.dispose();
  }
}

export async function loadCardPng(services: Services, card: TradeCard): Promise<ExportedPng> {
  const png = pngsByCard.get(card) ?? (await renderCard(services, card));
  pngsByCard.set(card, png);
  return png;
}

export function shareCard(services: Services, fileName: string, card: TradeCard): Promise<void> {
  return shareExport(services, fileName, loadCardPng(services, card));
}
