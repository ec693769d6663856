import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';

import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';

export type Scan = ReturnType<typeof useScan>;

/** Reconciles a list with the disk whenever its screen gains focus or the app resumes. */
export function useScan(
  scanId: string,
  scanDisk: (options: { isForced: boolean }) => Promise<void>,
) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForcedRef = useRef(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = ['scan', scanId];

  async function runScan(): Promise<true> {
    await scanDisk({ isForced: isForcedRef.current });
    // The first scan ends only when the list has its rows, or the empty state would flash.
    if (!queryClient.getQueryData(queryKey)) {
      await queryClient.invalidateQueries({ queryKey: [INDEX_QUERY_KEY] });
    }
    return true;
  }

  const { isPending, error, refetch } = useQuery({
    queryKey,
    queryFn: runScan,
    enabled: isFocused,
  });

  async function forceScan(): Promise<void> {
    setIsRefreshing(true);
    isForcedRef.current = true;
    await refetch();
    isForcedRef.current = false;
    setIsRefreshing(false);
  }

  return { isFirstScanRunning: isPending, isRefreshing, error, forceScan };
}
