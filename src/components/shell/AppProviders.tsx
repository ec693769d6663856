import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';

// Every query is local: it needs no network, a retry would fail alike, and a refetch is cheap.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS, mutations: QUERY_DEFAULTS } }),
  );
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
