import { MIB } from './limits';

export const MAX_PDF_PAGE_COUNT = 200;
export const MAX_PDF_BYTES = 128 * MIB;
/** 40 pages of this size are 24.1 MB in MIME's base64, which fits in a 25 MB e-mail. */
export const MAX_DOWNSCALED_PAGE_BYTES = 440_000;

/** A larger photo is not read into memory; it is encoded again natively instead. */
export const MAX_PARSED_IMAGE_BYTES = 64 * MIB;
/** For a photo that keeps its size but has to be rotated or converted. */
export const ORIGINAL_JPEG_QUALITY = 92;
