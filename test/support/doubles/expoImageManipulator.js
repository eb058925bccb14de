// Replaces expo-image-manipulator. An image is a file signature followed by the text "WIDTHxHEIGHT".
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

const SIGNATURES = {
  jpeg: '\xff\xd8\xff\xe0',
  heic: '\0\0\0\x18ftypheic',
  heix: '\0\0\0\x18ftypheix',
};

/** The native objects that have been created and not released. */
export const liveObjects = new Set();

export const encodeImage = ({ format = 'jpeg', width, height }) =>
  Uint8Array.from(Buffer.from(`${SIGNATURES[format]}${width}x${height}`, 'latin1'));

const readImageSize = (uri) => {
  const match = /(\d+)x(\d+)$/.exec(Buffer.from(new File(uri).bytesSync()).toString('latin1'));
  if (!match) throw new Error(`Could not load the image: ${uri}`);
  return { width: Number(match[1]), height: Number(match[2]) };
};

const createSharedObject = (members) => {
  const object = { ...members, release: () => liveObjects.delete(object) };
  liveObjects.add(object);
  return object;
};

const createImage = ({ width, height }) =>
  createSharedObject({
    width,
    height,
    saveAsync: async ({ format }) => {
      const file = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.jpg`);
      file.create({ intermediates: true });
      file.write(encodeImage({ format, width, height }));
      return { uri: file.uri, width, height };
    },
  });

const manipulate = (source) => {
  let targetSize;
  const context = createSharedObject({
    resize: (size) => {
      targetSize = size;
      return context;
    },
    renderAsync: async () => createImage(targetSize ?? readImageSize(source)),
  });
  return context;
};

export const ImageManipulator = { manipulate };
export const SaveFormat = { JPEG: 'jpeg' };
