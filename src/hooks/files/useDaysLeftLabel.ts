import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { readClockHistory } from '@/services/trash/clockHistory';
import { countDaysLeft } from '@/services/trash/retention';
import { formatCount } from '@/utils/format';

/** Returns "12 days left", or null outside the trash. It updates when the app resumes. */
export function useDaysLeftLabel(trashedAt: string | null): string | null {
  const services = useServices();
  const { data: history = { timeMs: services.clock.getTimeMs(), jumps: [] } } = useQuery({
    queryKey: ['clockHistory'],
    queryFn: () => readClockHistory(services),
    enabled: trashedAt !== null,
  });
  if (trashedAt === null) return null;
  return `${formatCount(countDaysLeft(trashedAt, history), 'day')} left`;
}
