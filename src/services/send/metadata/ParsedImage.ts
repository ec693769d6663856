/** An image file, split at the level of its container format. No pixel is decoded. */
export interface ParsedImage {
  /** Views into the file which, concatenated, are the same image without metadata. */
  imageParts: Uint8Array[];
  /** False if the metadata tells viewers to rotate or mirror the pixels. */
  isUpright: boolean;
}
