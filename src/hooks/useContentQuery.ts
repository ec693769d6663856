import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useState } from 'react';

import type { OpenOptions } from '@/services/verification/checkFile';
import { hasErrorCode } from '@/utils/errors';

interface Attempt {
  retryCount: number;
  openOptions?: OpenOptions;
}

/** Opens a file once, because that may prompt. Only the calling screen holds the result. */
export function useContentQuery<Content>(
  key: QueryKey,
  loadContent: (openOptions?: OpenOptions) => Promise<Content>,
) {
  const screenId = useId();
  const isFocused = useIsFocused();
  const [attempt, setAttempt] = useState<Attempt>({ retryCount: 0 });
  const { data: content, error } = useQuery({
    queryKey: [...key, screenId, attempt],
    queryFn: () => loadContent(attempt.openOptions),
    // Closing a passphrase prompt resumes the app, and a refetch would prompt again.
    refetchOnWindowFocus: false,
    // Enabling the query again refetches it, because another screen can repair a damaged file.
    enabled: ({ state }) => isFocused || !hasErrorCode(state.error, 'fileDamaged'),
  });

  function reloadContent(openOptions?: OpenOptions): void {
    setAttempt({ retryCount: attempt.retryCount + 1, openOptions });
  }

  return { content, error, openOptions: attempt.openOptions, reloadContent };
}
