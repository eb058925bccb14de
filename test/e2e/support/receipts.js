import path from 'node:path';

export const getReceiptPath = (name) =>
  path.join(import.meta.dirname, '../../fixtures/receipts', name);

/** Returns a 12-megapixel JPEG of noise, which is larger than 10 MB. */
export const createLargePhoto = async (page) => {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const image = new ImageData(canvas.width, canvas.height);
    const pixels = new Uint32Array(image.data.buffer);
    for (let index = 0; index < pixels.length; index += 1)
      pixels[index] = 0xff000000 | (Math.random() * 0xffffff);
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  return {
    name: 'IMG_0001.JPG',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
};
