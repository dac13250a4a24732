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
const HEADING_GAP = 36;
const HEADING_FONT_SIZE = 80;
const CAPTION_FONT_SIZE = 56;
const SUBHEADING_GAP = 16;
const SUBHEADING_FONT_SIZE = 44;
const TILE_FONT_SIZES = { 1: 60, 2: 44, 3: 38, 4: 34, 5: 30 };

const PANEL_STYLE: BoxStyle = {
  color: cardColors.panel,
  cornerRadius: 64,
  paddingX: 40,
  paddingY: 44,
  shadowOffset: 12,
};
const TILE_STYLE: BoxStyle = {
  color: cardColors.tile,
  cornerRadius: 36,
  paddingX: 16,
  paddingY: 16,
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
function createTileGrid<Entry>(
  entries: Entry[],
  showsSeriesName: boolean,
  options: SectionOptions<Entry>,
): Block {
  const { textFactory, columnCount, createTile } = options;
  const tileOptions: TileOptions = {
    textFactory,
    width: (CONTENT_WIDTH - TILE_GAP * (columnCount - 1)) / columnCount - 2 * TILE_STYLE.paddingX,
    fontSize: TILE_FONT_SIZES[columnCount],
    showsSeriesName,
    isFullWidth: columnCount === 1,
  };
  const rows: Block[] = [];
  for (let startIndex = 0; startIndex < entries.length; startIndex += columnCount) {
    const rowEntries = entries.slice(startIndex, startIndex + columnCount);
    const tiles = rowEntries.map((entry) => createTile(entry, tileOptions));
    const height = getMaxHeight(tiles);
    const boxes = tiles.map((tile) => createBox({ ...tile, height }, TILE_STYLE));
    rows.push(createRow(boxes, TILE_GAP));
  }
  return createColumn(rows, TILE_GAP);
}

/** Gives each series a titled grid, unless that would leave most rows partly empty. */
function createGrids<Entry extends CardEntry>(
  entries: Entry[],
  options: SectionOptions<Entry>,
): Block[] {
  const groups = groupBySeries(entries);
  const meanGroupSize = entries.length / groups.size;
  if (meanGroupSize < options.columnCount) {
    return [createTileGrid([...groups.values()].flat(), true, options)];
  }
  return [...groups].map(([seriesName, seriesEntries]) => {
    const title = options.textFactory.createText(
      seriesName,
      SUBHEADING_FONT_SIZE,
      cardColors.text,
      CONTENT_WIDTH,
    );
    return createColumn([title, createTileGrid(seriesEntries, false, options)], SUBHEADING_GAP);
  });
}

/** Returns a panel with a heading and tiles, or null for a section without entries. */
export function createSection<Entry extends CardEntry>(
  section: CardSection<Entry>,
  options: SectionOptions<Entry>,
): Block | null {
  if (section.entries.length === 0) return null;
  const { textFactory, accentColor } = options;
  const heading = createRow(
    [
      textFactory.createPill(section.heading, HEADING_FONT_SIZE, accentColor),
      textFactory.createText(section.caption, CAPTION_FONT_SIZE, accentColor),
    ],
    HEADING_GAP,
  );
  const content = createColumn([heading, ...createGrids(section.entries, options)], HEADING_GAP);
  return createBox({ ...content, width: CONTENT_WIDTH }, PANEL_STYLE);
}
