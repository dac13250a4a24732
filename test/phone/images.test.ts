import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createImageService } from '../../src/device/images';

const context = vi.hoisted(() => ({
  renderAsync: async () => ({ width: 8000, height: 6000 }),
  resize: vi.fn(),
  rotate: vi.fn(),
}));

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-image', () => ({}));
vi.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => context },
  SaveFormat: {},
}));

describe('resizing on Android', () => {
  let editor;

  function listRequestedSizes() {
    return context.resize.mock.calls.map(([{ width, height }]) => `${width}x${height}`);
  }

  beforeEach(async () => {
    context.resize.mockClear();
    editor = await createImageService(async () => {}).openImage('file:///photo.jpg');
  });

  test('halves the image until it reaches the target', () => {
    editor.resize({ width: 1600, height: 1200 });
    expect(listRequestedSizes()).toEqual(['4000x3000', '2000x1500', '1600x1200']);
  });

  test('continues from the resized and rotated size', () => {
    editor.resize({ width: 4000, height: 3000 });
    editor.rotate(90);
    editor.resize({ width: 1200, height: 1600 });
    expect(listRequestedSizes()).toEqual(['4000x3000', '1500x2000', '1200x1600']);
  });
});
