import type { SkCanvas } from '@shopify/react-native-skia';
import { drawCapsule } from '../../../drawing/capsule';
import { fillRect } from '../../../drawing/shapes';
import type { Size } from '../../../services';
import { cardColors } from './colors';

/** A measured part of the card. A container takes its size from its children, so nothing clips. */
export interface Block extends Size {
  /** `x` and `y` are the top-left corner. */
  draw(canvas: SkCanvas, x: number, y: number): void | Promise<void>;
}

export interface BoxStyle {
  color: string;
  cornerRadius: number;
  paddingX: number;
  paddingY: number;
  /** The vertical offset of a flat shadow. */
  shadowOffset?: number;
}

function sumWithGaps(lengths: number[], gap: number): number {
  return lengths.reduce((sum, length) => sum + length, 0) + gap * (lengths.length - 1);
}

export function getMaxHeight(blocks: Block[]): number {
  return Math.max(...blocks.map((block) => block.height));
}

export function createColumn(
  children: Block[],
  gap: number,
  align: 'start' | 'center' = 'start',
): Block {
  const width = Math.max(...children.map((child) => child.width));
  const heights = children.map((child) => child.height);
  return {
    width,
    height: sumWithGaps(heights, gap),
    async draw(canvas, x, y) {
      let top = y;
      for (const child of children) {
        await child.draw(canvas, align === 'center' ? x + (width - child.width) / 2 : x, top);
        top += child.height + gap;
      }
    },
  };
}

/** Centres `children` vertically. */
export function createRow(children: Block[], gap: number): Block {
  const height = getMaxHeight(children);
  const widths = children.map((child) => child.width);
  return {
    width: sumWithGaps(widths, gap),
    height,
    async draw(canvas, x, y) {
      let left = x;
      for (const child of children) {
        await child.draw(canvas, left, y + (height - child.height) / 2);
        left += child.width + gap;
      }
    },
  };
}

/** Pads `child` and draws a rounded background behind it. */
export function createBox(child: Block, style: BoxStyle): Block {
  const { color, cornerRadius, paddingX, paddingY, shadowOffset } = style;
  const width = child.width + 2 * paddingX;
  const height = child.height + 2 * paddingY;
  return {
    width,
    height,
    draw(canvas, x, y) {
      if (shadowOffset) {
        // The box hides the rest of its shadow, and blending is slow.
        const shadowHeight = Math.min(height, 2 * cornerRadius + shadowOffset);
        const shadowY = y + height + shadowOffset - shadowHeight;
        fillRect(canvas, [x, shadowY, width, shadowHeight], cardColors.shadow, cornerRadius);
      }
      fillRect(canvas, [x, y, width, height], color, cornerRadius);
      return child.draw(canvas, x + paddingX, y + paddingY);
    },
  };
}

export function createCapsule(size: number, color: string): Block {
  return {
    width: size,
    height: size,
    draw: (canvas, x, y) =>
      drawCapsule(canvas, { x: x + size / 2, y: y + size / 2 }, size * 0.45, color),
  };
}
