import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { countDaysLeft } from '@/services/trash/retention';
import { formatCount } from '@/utils/format';

/** Returns "12 days left", or null outside the trash. It updates when the app resumes. */
export function useDaysLeftLabel(trashedAt: string | null): string | null {
  const { clock } = useServices();
  const { data: timeMs = clock.getTimeMs() } = useQuery({
    queryKey: ['currentTime', trashedAt],
    queryFn: () => clock.getTimeMs(),
    enabled: trashedAt !== null,
  });
  return trashedAt === null ? null : `${formatCount(countDaysLeft(trashedAt, timeMs), 'day')} left`;
}
