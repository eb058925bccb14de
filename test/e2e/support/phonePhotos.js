import { writeFile } from 'node:fs/promises';

// Runs in the page. The texture makes a JPEG of several megabytes, as a camera does.
const drawPhoto = (photoNumber) => {
  const texture = new ImageData(800, 600);
  for (let index = 0; index < texture.data.length; index += 1) {
    texture.data[index] = Math.imul(index * index, 2654435761) >>> 24;
  }
  const textureCanvas = new OffscreenCanvas(texture.width, texture.height);
  textureCanvas.getContext('2d').putImageData(texture, 0, 0);

  const canvas = Object.assign(document.createElement('canvas'), { width: 4032, height: 3024 });
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${photoNumber * 18} 70% 60%)`;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(textureCanvas, 0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.font = '1200px sans-serif';
  context.fillText(photoNumber, 1300, 1900);
  return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
};

/** Writes `count` distinct 12-megapixel JPEGs to the test's output directory. Returns their paths. */
export const createPhonePhotos = async (page, testInfo, count) => {
  const paths = [];
  for (let photoNumber = 1; photoNumber <= count; photoNumber += 1) {
    const path = testInfo.outputPath(`photo-${photoNumber}.jpg`);
    await writeFile(path, await page.evaluate(drawPhoto, photoNumber), 'base64');
    paths.push(path);
  }
  return paths;
};
