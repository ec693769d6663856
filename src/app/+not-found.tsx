import { Redirect } from 'expo-router';

import { useSetupStatus } from '@/hooks/useSetupStatus';

export default function NotFoundRoute() {
  return <Redirect href={useSetupStatus().isReady ? '/' : '/setup'} />;
}
