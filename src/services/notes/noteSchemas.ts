import { z } from 'zod/v3';

/**
 * `id` is the ID of the note's own file for `note`, of its target for `file` and `directory`, and
 * of the directory that receives a new note for `standalone`.
 */
export const noteAddressSchema = z.object({
  type: z.enum(['note', 'file', 'directory', 'standalone']),
  id: z.string(),
});

const noteFieldsSchema = z.object({
  /** The file name without its extensions. Empty for an attached note. */
  title: z.string(),
  body: z.string(),
  /** Primary key IDs of the recipients besides the owner. */
  recipientKeyIds: z.array(z.string()),
  sign: z.boolean(),
});

export const noteDraftSchema = z.object({
  id: z.string(),
  address: noteAddressSchema,
  /** Where the draft is saved, and under which title, if `address` no longer resolves. */
  directoryId: z.string(),
  displayName: z.string(),
  fields: noteFieldsSchema,
});

export type NoteAddress = z.infer<typeof noteAddressSchema>;
export type NoteFields = z.infer<typeof noteFieldsSchema>;
export type NoteDraft = z.infer<typeof noteDraftSchema>;
