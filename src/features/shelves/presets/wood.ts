import type { SkCanvas } from '@shopify/react-native-skia';
import { fillRect } from '../../../drawing/shapes';
import { getBoards, HEIGHT, WIDTH } from './layout';
import { drawFade } from './lighting';
import { drawBeam, drawTimber } from './textures';

const PLANK_WIDTH = 200;

export function drawWoodenShelf(canvas: SkCanvas): void {
  for (let x = 0; x < WIDTH; x += PLANK_WIDTH) {
    drawTimber(canvas, [x, 0, PLANK_WIDTH, HEIGHT], '#A9703F');
    fillRect(canvas, [x, 0, 4, HEIGHT], '#3A1A0680');
  }
  for (const { y } of getBoards('wood')) {
    drawFade(canvas, [0, y + 90, WIDTH, 240], 'down', '#2A1204B0');
    drawTimber(canvas, [0, y - 70, WIDTH, 110], '#E5B77E');
    drawBeam(canvas, [0, y + 40, WIDTH, 50], '#CF975A');
  }
}
