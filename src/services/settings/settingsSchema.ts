import * as z from 'zod/mini';

import { DEFAULT_LOCATION } from '@/constants/locations';
import { SORT_FIELDS, STORAGE_LOCATIONS } from '@/types/files';

export const ASPECT_RATIOS = ['4:3', '16:9', '1:1'] as const;
export const JPEG_QUALITY_RANGE = { min: 50, max: 100 };
export const BURST_COUNT_RANGE = { min: 1, max: 10 };
export const PREVIEW_SCALE_RANGE = { min: 0.5, max: 1 };

const keyIdSchema = z.string().check(z.regex(/^[\dA-F]{16}$/));

function getRangeChecks({ min, max }: { min: number; max: number }) {
  return [z.gte(min), z.lte(max)];
}

/** Each field falls back to its own default, so one invalid value resets nothing else. */
export const settingsSchema = z.object({
  /** Empty until the user has chosen a key. */
  ownKeyId: z.catch(keyIdSchema, ''),
  formerOwnKeyIds: z.catch(z.array(keyIdSchema), []),
  defaultRecipientKeyIds: z.catch(z.array(keyIdSchema), []),
  hasFinishedSetup: z.catch(z.boolean(), false),

  armor: z.catch(z.boolean(), true),
  signByDefault: z.catch(z.boolean(), true),

  imageFormat: z.catch(z.enum(['jpeg', 'png']), 'jpeg'),
  jpegQuality: z.catch(z.int().check(...getRangeChecks(JPEG_QUALITY_RANGE)), 90),
  burstCount: z.catch(z.int().check(...getRangeChecks(BURST_COUNT_RANGE)), 1),
  previewScale: z.catch(z.number().check(...getRangeChecks(PREVIEW_SCALE_RANGE)), 1),
  aspectRatio: z.catch(z.enum(ASPECT_RATIOS), '4:3'),

  thumbCache: z.catch(z.boolean(), true),
  noteCache: z.catch(z.boolean(), false),
  imageCache: z.catch(z.boolean(), false),
  appLock: z.catch(z.boolean(), true),
  blockScreenshots: z.catch(z.boolean(), true),

  toasts: z.catch(z.boolean(), true),
  vibrate: z.catch(z.boolean(), true),
  theme: z.catch(z.enum(['system', 'light', 'dark', 'black']), 'system'),
  location: z.catch(z.enum(STORAGE_LOCATIONS), DEFAULT_LOCATION),
  layout: z.catch(z.enum(['grid', 'list']), 'grid'),
  sort: z.catch(z.object({ field: z.enum(SORT_FIELDS), isDescending: z.boolean() }), {
    field: 'date',
    isDescending: true,
  }),
});

export type Settings = z.infer<typeof settingsSchema>;
