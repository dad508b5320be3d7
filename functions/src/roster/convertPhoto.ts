import sharp from 'sharp';
import {DomainError} from '../../../domain/common/errors';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_DIMENSION,
} from '../../../domain/roster/models';

/** Bounds the memory that a small, highly compressed file can claim. */
const MAX_INPUT_PIXELS = 4096 * 4096;

/** Tried in order. The last one fits even random noise into MAX_PHOTO_BYTES. */
const JPEG_QUALITIES = [82, 40];

// Only the formats that the device's photo picker returns are decoded.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});

async function encodeJpeg(image: Buffer, quality: number): Promise<Buffer> {
  try {
    return await sharp(image, {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .resize(MAX_PHOTO_DIMENSION, MAX_PHOTO_DIMENSION, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({quality})
      .toBuffer();
  } catch (error) {
    throw new DomainError(
      'photoUnsupported',
      `image cannot be decoded: ${error}`,
    );
  }
}

/** Re-encodes an image as an upright JPEG without metadata, within the stored size limits. */
export async function convertPhoto(image: Buffer): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await encodeJpeg(image, quality);
    if (jpeg.length <= MAX_PHOTO_BYTES) {
      return jpeg;
    }
  }
  throw new DomainError(
    'photoUnsupported',
    `image does not fit in ${MAX_PHOTO_BYTES} bytes`,
  );
}
