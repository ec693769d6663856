import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { INDEX_QUERY_KEY } from '@/hooks/useIndexQuery';
import { scanDirectory } from '@/services/scan/scanDirectory';

export type DirectoryScan = ReturnType<typeof useDirectoryScan>;

/** Reconciles a directory with the disk whenever its screen gains focus or the app resumes. */
export function useDirectoryScan(directoryId: string) {
  const services = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForcedRef = useRef(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = ['scan', directoryId];

  async function runScan(): Promise<true> {
    await scanDirectory(services, directoryId, { isForced: isForcedRef.current });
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
