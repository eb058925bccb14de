import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const renderImage = async (context) => {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

export const imageDecoder = {
  /** Decodes a picked file upright. Rejects when it is no image. The caller releases the result. */
  decodeImage: async ({ uri: sourceUri }) => {
    const image = await renderImage(ImageManipulator.manipulate(sourceUri));

    const encodeJpeg = async ({ width, height, quality }) => {
      const resizedImage = await renderImage(
        ImageManipulator.manipulate(image).resize({ width, height }),
      );
      const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      resizedImage.release();
      return { uri, bytes: await new File(uri).bytes() };
    };

    return { width: image.width, height: image.height, encodeJpeg, release: () => image.release() };
  },
};
