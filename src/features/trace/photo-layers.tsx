import {
  createPicture,
  Fill,
  Group,
  Image,
  Path,
  Picture,
  type SkImage,
} from '@shopify/react-native-skia';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { getToyBounds, type TracedToy } from '../../domain/tracing/traced-toys';
import { toRectPath } from '../../drawing/shapes';
import type { Size } from '../../services';
import { brandColors } from '../../ui/theme';
import { drawToyMask } from './draw-mask';

interface PhotoLayersProps extends Size {
  photo: SkImage;
  toys: TracedToy[];
  isPreviewing: boolean;
  /** In photo pixels. */
  outlineWidth: number;
}

interface ToySilhouettesProps extends Size, PropsWithChildren {
  toys: TracedToy[];
  outset: number;
}

// Mid greys, on which both white and black toys show.
const CHECKER_COLORS = ['#C9C4BF', '#B3ADA8'] as const;
const CHECKERS_PER_LONG_EDGE = 28;
/** In photo pixels. Hides the fringe that the saved cut-out recolours. */
const FRINGE_INSET = 1;
const DIMMING_COLOR = 'rgba(20, 16, 14, 0.55)';

function Checkerboard({ width, height }: Size): ReactElement {
  const side = Math.max(width, height) / CHECKERS_PER_LONG_EDGE;
  let pathData = '';
  for (let row = 0; row * side < height; row++) {
    for (let column = row % 2; column * side < width; column += 2) {
      pathData += toRectPath([column * side, row * side, side, side]);
    }
  }
  return (
    <>
      <Fill color={CHECKER_COLORS[0]} />
      <Path path={pathData} color={CHECKER_COLORS[1]} />
    </>
  );
}

/** Shows its child only within the toys, each grown by `outset`. */
function ToySilhouettes({
  toys,
  outset,
  width,
  height,
  children,
}: ToySilhouettesProps): ReactElement {
  const picture = useMemo(
    () =>
      createPicture(
        (canvas) => {
          for (const toy of toys) {
            const bounds = getToyBounds(toy, { width, height }, Math.max(0, outset));
            canvas.saveLayer(undefined, bounds);
            drawToyMask(canvas, toy, outset);
            canvas.restore();
          }
        },
        { width, height },
      ),
    [toys, outset, width, height],
  );
  return (
    <Group layer>
      <Picture picture={picture} />
      <Group blendMode="srcIn">{children}</Group>
    </Group>
  );
}

/** Draws, in photo pixels, the traced toys over either the dimmed photo or a checkerboard. */
export function PhotoLayers({
  photo,
  toys,
  isPreviewing,
  outlineWidth,
  ...size
}: PhotoLayersProps): ReactElement {
  const frame = { x: 0, y: 0, ...size };
  const image = <Image image={photo} rect={frame} fit="fill" />;
  if (toys.length === 0) return image;
  return (
    <Group clip={frame}>
      {isPreviewing ? (
        <Checkerboard {...size} />
      ) : (
        <>
          {image}
          <Fill color={DIMMING_COLOR} />
          <ToySilhouettes toys={toys} outset={outlineWidth} {...size}>
            <Fill color={brandColors.cream} />
          </ToySilhouettes>
        </>
      )}
      <ToySilhouettes toys={toys} outset={-FRINGE_INSET} {...size}>
        {image}
      </ToySilhouettes>
    </Group>
  );
}
