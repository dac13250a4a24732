import type { CardEntry, CardOffer } from '../../../domain/trade-card';
import type { PhotoServices } from '../../../photos/encoding';
import { type Block, createCapsule, createColumn, createRow } from './blocks';
import { cardColors } from './colors';
import { createPhoto } from './photo-block';
import type { TextBlockFactory } from './text-blocks';

const SMALL_FONT_SCALE = 0.8;
/** A longer name gets the small font, so that it stretches its row less. */
const MAX_FULL_SIZE_NAME_LENGTH = 24;

export interface TileOptions {
  textFactory: TextBlockFactory;
  /** The width of the tile's content. */
  width: number;
  fontSize: number;
  /** False when the grid's title already names the series. */
  showsSeriesName: boolean;
  isFullWidth: boolean;
}

function createLabels(entry: CardEntry, options: TileOptions): Block {
  const { textFactory, width, fontSize, showsSeriesName } = options;
  const smallFontSize = fontSize * SMALL_FONT_SCALE;
  const nameFontSize = entry.name.length > MAX_FULL_SIZE_NAME_LENGTH ? smallFontSize : fontSize;
  const name = textFactory.createText(entry.name, nameFontSize, cardColors.text, width);
  if (!showsSeriesName) return name;
  const seriesName = textFactory.createText(
    entry.seriesName,
    smallFontSize,
    cardColors.secondaryText,
    width,
  );
  return createColumn([name, seriesName], fontSize / 5);
}

export function createOfferTile(
  services: PhotoServices,
  offer: CardOffer,
  options: TileOptions,
): Block {
  const { textFactory, width, fontSize, isFullWidth } = options;
  const gap = fontSize / 2;
  const photo = createPhoto(services, offer.photoPath, isFullWidth ? width / 2 : width);
  const badge = textFactory.createPill(
    offer.countLabel,
    fontSize * SMALL_FONT_SCALE,
    cardColors.text,
  );
  const badgedPhoto: Block = {
    ...photo,
    async draw(canvas, x, y) {
      await photo.draw(canvas, x, y);
      await badge.draw(canvas, x + photo.width - badge.width - gap / 2, y + gap / 2);
    },
  };
  if (!isFullWidth) return createColumn([badgedPhoto, createLabels(offer, options)], gap);
  const labels = createLabels(offer, { ...options, width: width - photo.width - gap });
  return createRow([badgedPhoto, labels], gap);
}

export function createWishlistTile(kind: CardEntry, options: TileOptions): Block {
  const gap = options.fontSize / 2;
  const capsule = createCapsule(options.fontSize * 2.4, cardColors.wishlistCapsule);
  const labels = createLabels(kind, { ...options, width: options.width - capsule.width - gap });
  return createRow([capsule, labels], gap);
}
