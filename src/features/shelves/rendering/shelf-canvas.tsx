import { Canvas, FilterMode, Group, Image } from '@shopify/react-native-skia';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SHELF_SIZE } from '../../../domain/placement';
import type { ShelfBackground } from '../../../domain/shelf-layout';
import { SHELF_RECT } from './background';
import { useBackgroundImage } from './use-shelf-images';

interface ShelfCanvasProps extends PropsWithChildren {
  background: ShelfBackground;
  width: number;
}

const SAMPLING = { filter: FilterMode.Linear };

/** Fills its parent with `background`, then draws `children` in shelf units. */
export function ShelfCanvas({ background, width, children }: ShelfCanvasProps): ReactElement {
  const backgroundImage = useBackgroundImage(background);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={[{ scale: width / SHELF_SIZE.width }]}>
        <Image image={backgroundImage} rect={SHELF_RECT} fit="fill" sampling={SAMPLING} />
        {children}
      </Group>
    </Canvas>
  );
}
