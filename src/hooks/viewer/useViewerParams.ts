import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import type { FileScope } from '@/types/files';
import { parseJson } from '@/utils/json';

const scopeSchema = z.object({ type: z.literal('directory'), directoryId: z.string() });

/** A missing or malformed `scope` parameter opens the file without neighbors. */
export function useViewerParams(): { fileId: string; scope: FileScope | undefined } {
  const { fileId, scope } = useLocalSearchParams();
  return { fileId: String(fileId), scope: scopeSchema.safeParse(parseJson(String(scope))).data };
}
