import { AppError } from '../../domain/errors';
import { formatCardText, type TradeCard } from '../../domain/trade-card';
import type { Services, SourcePhoto } from '../../services';
import type * as CardImage from './card/card-image';

const FILE_NAME = 'trade-card.png';

async function importCardImage(services: Services): Promise<typeof CardImage> {
  await services.loadSkia();
  return import('./card/card-image');
}

/** Renders the card to a temporary PNG. The caller deletes the file. */
export async function writeCardPreview(services: Services, card: TradeCard): Promise<SourcePhoto> {
  const { loadCardPng } = await importCardImage(services);
  const { bytes, ...size } = await loadCardPng(services, card);
  return { ...size, uri: await services.files.writeTemporaryFile(FILE_NAME, bytes) };
}

export async function shareCardImage(services: Services, card: TradeCard): Promise<void> {
  const { shareCard } = await importCardImage(services);
  await shareCard(services, FILE_NAME, card);
}

export async function shareCardText(services: Services, card: TradeCard): Promise<void> {
  try {
    await services.sharing.shareText(formatCardText(card));
  } catch (cause) {
    throw new AppError('shareFailed', { cause });
  }
}
