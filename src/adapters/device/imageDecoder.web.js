// Only Safari decodes HEIC. The decoder for the other browsers is 3 MB, so it loads on first use.
const decodeHeic = async (blob) => {
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'bitmap' });
};

export const imageDecoder = {
  decodeImage: async ({ file }, mime) => {
    const bitmap = await (mime === 'image/heif' ? decodeHeic(file) : createImageBitmap(file));

    const encodeJpeg = async ({ width, height, quality }) => {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      // JPEG has no transparency, and the default background is black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(blob), bytes: new Uint8Array(await blob.arrayBuffer()) };
    };

    return {
      width: bitmap.width,
      height: bitmap.height,
      encodeJpeg,
      release: () => bitmap.close(),
    };
  },
};
