import { Buffer } from 'buffer';
import { z } from 'zod/v3';

import { MANIFEST_VERSION, MAX_MANIFEST_BYTES } from '@/constants/backup';
import type { BackupObject } from '@/types/backup';
import { STORAGE_LOCATIONS, type StorageLocation } from '@/types/files';
import { AppError } from '@/utils/errors';
import { parseJson } from '@/utils/json';

const MAX_PATH_LENGTH = 4096;

export function findPathLocation(manifestPath: string): StorageLocation | undefined {
  const [firstSegment] = manifestPath.split('/');
  return STORAGE_LOCATIONS.find((location) => location === firstSegment);
}

/** The index holds no name that starts with a dot, so this also rules out `.` and `..`. */
function isSafeSegment(segment: string): boolean {
  return segment !== '' && !segment.startsWith('.') && !segment.includes('\0');
}

function isSafePath(path: string): boolean {
  const segments = path.split('/');
  return (
    findPathLocation(path) !== undefined && segments.length > 1 && segments.every(isSafeSegment)
  );
}

const pathSchema = z.string().max(MAX_PATH_LENGTH).refine(isSafePath);
const timeSchema = z.string().refine((time) => new Date(time).toJSON() === time);
const contentFields = {
  sha256: z.string().regex(/^[\da-f]{64}$/),
  sizeBytes: z.number().int().nonnegative().safe(),
};

const versionSchema = z.object({ version: z.number().int() });

const manifestSchema = z.object({
  version: z.literal(MANIFEST_VERSION),
  createdAt: timeSchema,
  directories: z.array(
    z.object({ path: pathSchema, createdAt: timeSchema, isFavorite: z.boolean() }),
  ),
  files: z.array(
    z.object({
      path: pathSchema,
      ...contentFields,
      /** The object of a file that the backup encrypted. Any other file is its own object. */
      wrapper: z.optional(z.object(contentFields)),
      kind: z.enum(['photo', 'note', 'zip', 'document']),
      capturedAt: z.nullable(timeSchema),
      modifiedAt: timeSchema,
      isFavorite: z.boolean(),
    }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = Manifest['files'][number];

export function getEntryObject({ sha256, sizeBytes, wrapper }: ManifestFile): BackupObject {
  const object = wrapper ?? { sha256, sizeBytes };
  return { sha256, sizeBytes, objectSha256: object.sha256, objectSizeBytes: object.sizeBytes };
}

export function assertManifestFits(sizeBytes: number): void {
  if (sizeBytes > MAX_MANIFEST_BYTES) {
    throw new AppError('manifestTooLarge', `sizeBytes=${sizeBytes} exceeds ${MAX_MANIFEST_BYTES}`);
  }
}

export function serializeManifest(manifest: Manifest): Uint8Array {
  const bytes = Buffer.from(JSON.stringify(manifest));
  assertManifestFits(bytes.length);
  return bytes;
}

/** Validates the untrusted `bytes`. Every path in the result lies below a location's root. */
export function parseManifest(bytes: Uint8Array): Manifest {
  assertManifestFits(bytes.length);
  const value = parseJson(Buffer.from(bytes).toString());
  const version = versionSchema.safeParse(value).data?.version ?? 0;
  if (version > MANIFEST_VERSION) {
    throw new AppError('manifestTooNew', `version=${version} exceeds ${MANIFEST_VERSION}`);
  }
  const { data, error } = manifestSchema.safeParse(value);
  if (data) return data;
  const field = error.issues[0]?.path.join('.');
  throw new AppError('manifestInvalid', `manifest does not match the schema (field=${field})`);
}
