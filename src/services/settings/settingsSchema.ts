import { z } from 'zod/v3';

import { DEFAULT_LOCATION } from '@/constants/locations';
import { SORT_FIELDS, STORAGE_LOCATIONS } from '@/types/files';

export const ASPECT_RATIOS = ['4:3', '16:9', '1:1'] as const;
export const JPEG_QUALITY_RANGE = { min: 50, max: 100 };
export const BURST_COUNT_RANGE = { min: 1, max: 10 };
export const PREVIEW_SCALE_RANGE = { min: 0.5, max: 1 };

const keyIdSchema = z.string().regex(/^[\dA-F]{16}$/);

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max);
}

/** Each field falls back to its own default, so one invalid value resets nothing else. */
export const settingsSchema = z.object({
  /** Empty until the user has chosen a key. */
  ownKeyId: keyIdSchema.catch(''),
  formerOwnKeyIds: z.array(keyIdSchema).catch([]),
  defaultRecipientKeyIds: z.array(keyIdSchema).catch([]),
  hasFinishedSetup: z.boolean().catch(false),

  armor: z.boolean().catch(true),
  signByDefault: z.boolean().catch(true),

  imageFormat: z.enum(['jpeg', 'png']).catch('jpeg'),
  jpegQuality: createRangeSchema(JPEG_QUALITY_RANGE).int().catch(90),
  burstCount: createRangeSchema(BURST_COUNT_RANGE).int().catch(1),
  previewScale: createRangeSchema(PREVIEW_SCALE_RANGE).catch(1),
  aspectRatio: z.enum(ASPECT_RATIOS).catch('4:3'),

  thumbCache: z.boolean().catch(true),
  noteCache: z.boolean().catch(false),
  imageCache: z.boolean().catch(false),
  appLock: z.boolean().catch(true),
  blockScreenshots: z.boolean().catch(true),

  toasts: z.boolean().catch(true),
  vibrate: z.boolean().catch(true),
  theme: z.enum(['system', 'light', 'dark', 'black']).catch('system'),
  location: z.enum(STORAGE_LOCATIONS).catch(DEFAULT_LOCATION),
  layout: z.enum(['grid', 'largeGrid', 'list']).catch('grid'),
  sort: z.object({ field: z.enum(SORT_FIELDS), isDescending: z.boolean() }).catch({
    field: 'date',
    isDescending: true,
  }),
});

export type Settings = z.infer<typeof settingsSchema>;
