import { readFileSync } from 'node:fs';
import { type StagedPhoto, stagePhoto } from '../../src/data/staging';
import type { Store, StoreServices } from '../../src/data/store';
import { createNodeServices } from './node-services';

// A label image is a text between the header and the trailer of a JPEG or PNG file. It needs no
// codec, and its label identifies a stored photo whatever its random path is.

const DELIMITERS = { jpg: ['ffd8ffe0', '0000ffd9'], png: ['89504e47', 'ae426082'] };
const DELIMITER_LENGTH = 4;

function encodeLabel(label: string, format: string) {
  const [header, trailer] = DELIMITERS[format].map((hex) => Buffer.from(hex, 'hex'));
  return Buffer.concat([header, Buffer.from(label, 'latin1'), trailer]);
}

function readLabel(uri: string) {
  return readFileSync(uri, 'latin1').slice(DELIMITER_LENGTH, -DELIMITER_LENGTH);
}

export function readStoredLabel(store: Store, path: string) {
  return readLabel(store.services.files.getUri(path));
}

/** `time` distinguishes two equal rotations of one photo. */
export function getRotatedLabel(label: string, degrees: number, time: number) {
  return `${label} rotated by ${degrees} at ${time}`;
}

/** Real SQLite and real files below `rootDirectory`, with label images instead of codecs. */
export function createLabelServices(rootDirectory: string): StoreServices {
  const services = createNodeServices(rootDirectory);
  services.images = {
    async openImage(uri) {
      let label = readLabel(uri);
      return {
        originalSize: { width: 64, height: 48 },
        rotate(degrees) {
          label = getRotatedLabel(label, degrees, services.clock.getCurrentTime().getTime());
        },
        resize() {},
        encode: (format) => services.files.writeTemporaryFile('image', encodeLabel(label, format)),
        release() {},
      };
    },
    readAlphaChannel: async () => Uint8Array.of(0),
    async clearCaches() {},
  };
  return services;
}

/** Stands for the picker's temporary file. */
export async function createLabelSource(store: Store, label: string, format = 'jpg') {
  const uri = await store.services.files.writeTemporaryFile('source', encodeLabel(label, format));
  return { uri, width: 64, height: 48 };
}

/** Like a form, releases every photo that `submit` staged, whether it resolves or rejects. */
export async function runForm(
  store: Store,
  submit: (stageLabel: (label: string) => Promise<StagedPhoto>) => Promise<unknown>,
) {
  const photos: StagedPhoto[] = [];
  try {
    await submit(async (label) => {
      photos.push(stagePhoto(store, await createLabelSource(store, label)));
      return photos.at(-1);
    });
  } finally {
    for (const photo of photos) await photo.release();
  }
}
