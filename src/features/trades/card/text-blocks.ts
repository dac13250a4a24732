import { Skia, type SkParagraph, type SkTypeface } from '@shopify/react-native-skia';
import { DISPLAY_FONT_FAMILY } from '../../../ui/theme';
import { type Block, createBox } from './blocks';
import { cardColors } from './colors';

const LINE_HEIGHT = 1.3;
const UNBOUNDED_WIDTH = 10_000;

export interface TextBlockFactory {
  /** Wraps at `width` without a line limit. Without `width`, the block is as wide as its text. */
  createText(text: string, fontSize: number, color: string, width?: number): Block;
  createPill(text: string, fontSize: number, backgroundColor: string): Block;
  /** Releases the paragraphs. No block of this factory can be drawn afterwards. */
  dispose(): void;
}

/** Uses paragraphs, which fall back to the system's fonts for glyphs that `typeface` lacks. */
export function createTextBlockFactory(typeface: SkTypeface): TextBlockFactory {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, DISPLAY_FONT_FAMILY);
  // One builder for all paragraphs: each has its own font collection, and no native dispose().
  const builder = Skia.ParagraphBuilder.Make({}, fontProvider);
  const paragraphs: SkParagraph[] = [];

  function createText(text: string, fontSize: number, color: string, width?: number): Block {
    builder.reset();
    builder.pushStyle({
      fontFamilies: [DISPLAY_FONT_FAMILY],
      fontSize,
      color: Skia.Color(color),
      heightMultiplier: LINE_HEIGHT,
      halfLeading: true,
      // Makes a fallback font use the Japanese forms of kanji.
      locale: 'ja',
    });
    const paragraph = builder.addText(text).build();
    paragraphs.push(paragraph);
    paragraph.layout(width ?? UNBOUNDED_WIDTH);
    return {
      width: width ?? paragraph.getLongestLine(),
      height: paragraph.getHeight(),
      draw: (canvas, x, y) => paragraph.paint(canvas, x, y),
    };
  }

  return {
    createText,
    createPill: (text, fontSize, backgroundColor) =>
      createBox(createText(text, fontSize, cardColors.inverseText), {
        color: backgroundColor,
        cornerRadius: fontSize * 0.9,
        // These paddings make the pill a circle around one full-width character.
        paddingX: fontSize * 0.4,
        paddingY: fontSize * 0.25,
      }),
    dispose: () => paragraphs.forEach((paragraph) => paragraph.dispose()),
  };
}
