import {DomainError} from '../../../domain/common/errors';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_DIMENSION,
} from '../../../domain/roster/models';

/** The decoders for the formats that the device's photo picker returns. */
const ALLOWED_DECODERS = [
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadNsgifBuffer',
];

/** Bounds the memory that a small, highly compressed file can claim. */
const MAX_INPUT_PIXELS = 4096 * 4096;

/** Tried in order. The last one fits even random noise into MAX_PHOTO_BYTES. */
const JPEG_QUALITIES = [82, 40];

async function encodeJpeg(image: Buffer, quality: number): Promise<Buffer> {
  // Imported on first use, to keep it out of the cold start of the other functions.
  const {default: sharp} = await import('sharp');
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({operation: ALLOWED_DECODERS});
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
