import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';

import type { FileScope } from '@/types/files';
import { parseJson } from '@/utils/json';

const scopeSchema = z.union([
  z.object({ type: z.literal('directory'), directoryId: z.string() }),
  z.object({ type: z.enum(['favorites', 'trash']), query: z.string().optional() }),
  z.object({
    type: z.literal('search'),
    query: z.string(),
    filter: z.enum(['all', 'photo', 'note', 'zip', 'document', 'needsAttention']),
  }),
]);

/** A missing or malformed `scope` parameter opens the file without neighbors. */
export function useViewerParams(): { fileId: string; scope: FileScope | undefined } {
  const { fileId, scope } = useLocalSearchParams();
  return { fileId: String(fileId), scope: scopeSchema.safeParse(parseJson(String(scope))).data };
}
