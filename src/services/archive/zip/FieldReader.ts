import { Buffer } from 'buffer';

import { AppError } from '@/utils/errors';

/** Reads consecutive fields of ZIP records. Reading past the end rejects with `zipDamaged`. */
export class FieldReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingBytes(): number {
    return this.bytes.length - this.offset;
  }

  skipBytes(length: number): void {
    if (length > this.remainingBytes) {
      throw new AppError(
        'zipDamaged',
        `record is truncated (length=${length}, remainingBytes=${this.remainingBytes})`,
      );
    }
    this.offset += length;
  }

  readBytes(length: number): Buffer {
    const start = this.bytes.byteOffset + this.offset;
    this.skipBytes(length);
    // On Hermes, `subarray` of a `Buffer` returns a plain `Uint8Array`.
    return Buffer.from(this.bytes.buffer, start, length);
  }

  /** Reads a little-endian unsigned integer. */
  readUint(length: 2 | 4 | 8): number {
    this.skipBytes(length);
    let value = 0;
    for (let index = 1; index <= length; index++) {
      value = value * 256 + (this.bytes[this.offset - index] ?? 0);
    }
    return value;
  }
}
