import { type CardEntry, type CardSection, groupBySeries } from '../../../domain/trade-card';
import {
  type Block,
  type BoxStyle,
  createBox,
  createColumn,
  createRow,
  getMaxHeight,
} from './blocks';
import { cardColors } from './colors';
import type { TextBlockFactory } from './text-blocks';
import type { TileOptions } from './tiles';

const CONTENT_WIDTH = 1424;
const TILE_GAP = 24;
const HEADING_GAP = 32;
const HEADING_FONT_SIZE = 80;
const CAPTION_FONT_SIZE = 44;
const TILE_FONT_SIZES = { 1: 60, 2: 46, 3: 38, 4: 34, 5: 30 };

const PANEL_STYLE: BoxStyle = {
  color: cardColors.panel,
  cornerRadius: 64,
  paddingX: 40,
  paddingY: 44,
  shadowOffset: 12,
};
const TILE_STYLE: BoxStyle = {
  color: cardColors.tile,
  cornerRadius: 34,
  paddingX: 12,
  paddingY: 12,
  shadowOffset: 5,
};

export type ColumnCount = keyof typeof TILE_FONT_SIZES;

interface SectionOptions<Entry> {
  textFactory: TextBlockFactory;
  accentColor: string;
  columnCount: ColumnCount;
  createTile(entry: Entry, options: TileOptions): Block;
}

/** The tiles of one row all get the height of the tallest. */
function createTileGrid(tiles: Block[], columnCount: number): Block {
  const rows: Block[] = [];
  for (let startIndex = 0; startIndex < tiles.length; startIndex += columnCount) {
    const rowTiles = tiles.slice(startIndex, startIndex + columnCount);
    const height = getMaxHeight(rowTiles);
    const boxes = rowTiles.map((tile) => createBox({ ...tile, height }, TILE_STYLE));
    rows.push(createRow(boxes, TILE_GAP));
  }
  return createColumn(rows, TILE_GAP, 'center');
}

function createHeading<Entry extends CardEntry>(
  section: CardSection<Entry>,
  onlySeriesName: string | undefined,
  { textFactory, accentColor }: SectionOptions<Entry>,
): Block {
  const pill = textFactory.createPill(section.heading, HEADING_FONT_SIZE, accentColor);
  const width = CONTENT_WIDTH - pill.width - HEADING_GAP;
  const lines = [textFactory.createText(section.caption, CAPTION_FONT_SIZE, accentColor, width)];
  if (onlySeriesName !== undefined) {
    lines.push(textFactory.createText(onlySeriesName, CAPTION_FONT_SIZE, cardColors.text, width));
  }
  return createRow([pill, createColumn(lines, 0)], HEADING_GAP);
}

/** Returns a panel with a heading and a grid of tiles, or null for a section without entries. */
export function createSection<Entry extends CardEntry>(
  section: CardSection<Entry>,
  options: SectionOptions<Entry>,
): Block | null {
  if (section.entries.length === 0) return null;
  const { textFactory, columnCount, createTile } = options;
  const groups = groupBySeries(section.entries);
  const onlySeriesName = groups.size === 1 ? section.entries[0]?.seriesName : undefined;
  const tileOptions: TileOptions = {
    textFactory,
    width: (CONTENT_WIDTH - TILE_GAP * (columnCount - 1)) / columnCount - 2 * TILE_STYLE.paddingX,
    fontSize: TILE_FONT_SIZES[columnCount],
    showsSeriesName: onlySeriesName === undefined,
    isFullWidth: columnCount === 1,
  };
  const tiles = [...groups.values()].flat().map((entry) => createTile(entry, tileOptions));
  const heading = createHeading(section, onlySeriesName, options);
  const content = createColumn([heading, createTileGrid(tiles, columnCount)], HEADING_GAP);
  return createBox(content, PANEL_STYLE);
}
