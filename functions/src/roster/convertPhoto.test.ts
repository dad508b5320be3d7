import sharp from 'sharp';
import {MAX_PHOTO_BYTES} from '../../../domain/roster/models';
import {getErrorCode} from '../../../tests/support/getErrorCode';
import {createSolidImage} from '../../../tests/support/testImages';
import {convertPhoto} from './convertPhoto';

async function readConvertedMetadata(image: Promise<Buffer>) {
  return sharp(await convertPhoto(await image)).metadata();
}

test('turns a large PNG into a JPEG of 512 pixels', async () => {
  const metadata = await readConvertedMetadata(
    createSolidImage(1024, 768).png().toBuffer(),
  );

  expect(metadata).toMatchObject({format: 'jpeg', width: 512, height: 384});
});

test('applies the EXIF rotation to the pixels', async () => {
  const image = createSolidImage(80, 40)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  expect(await readConvertedMetadata(image)).toMatchObject({
    width: 40,
    height: 80,
  });
});

test('removes EXIF data', async () => {
  const image = createSolidImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N'}})
    .jpeg()
    .toBuffer();

  expect((await readConvertedMetadata(image)).exif).toBeUndefined();
});

test('fits random noise into the size limit', async () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 1000} as const;
  const image = sharp({
    create: {width: 512, height: 512, channels: 3, background: 'black', noise},
  })
    .png()
    .toBuffer();

  expect((await readConvertedMetadata(image)).size).toBeLessThanOrEqual(
    MAX_PHOTO_BYTES,
  );
});

test.each([
  'not an image',
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
])('refuses %s', async text => {
  expect(await getErrorCode(convertPhoto(Buffer.from(text)))).toBe(
    'photoUnsupported',
  );
});
