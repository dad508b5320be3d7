import sharp from 'sharp';

export function createSolidImage(width = 64, height = 64) {
  return sharp({create: {width, height, channels: 3, background: 'green'}});
}

export async function createJpegBase64(): Promise<string> {
  return (await createSolidImage().jpeg().toBuffer()).toString('base64');
}
