import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';

import type { FileScope } from '@/types/files';
import { parseJson } from '@/utils/json';

const filtersSchema = z.object({
  query: z.string(),
  filter: z.enum(['all', 'photo', 'note', 'zip', 'document', 'needsAttention']),
});
const scopeSchema = z.union([
  filtersSchema.partial().extend({ type: z.literal('directory'), directoryId: z.string() }),
  filtersSchema.partial().extend({ type: z.enum(['favorites', 'trash']) }),
  filtersSchema.extend({ type: z.literal('search') }),
]);

/** A missing or malformed `scope` parameter opens the file without neighbors. */
export function useViewerParams(): { fileId: string; scope: FileScope | undefined } {
  const { fileId, scope } = useLocalSearchParams();
  return { fileId: String(fileId), scope: scopeSchema.safeParse(parseJson(String(scope))).data };
}
