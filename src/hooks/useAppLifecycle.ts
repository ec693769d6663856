import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { enterBackground, enterForeground } from '@/services/appLifecycle';
import { showErrorToast } from '@/store/toastStore';

export function useAppLifecycle(): void {
  const services = useServices();

  useEffect(() => services.plaintextStore.startPurgeRenewal(), [services]);

  useEffect(() => {
    function setActive(isActive: boolean) {
      focusManager.setFocused(isActive);
      (isActive ? enterForeground(services) : enterBackground(services)).catch(showErrorToast);
    }

    // A recreated activity resumes before the root mounts, so that event is never received.
    if (AppState.currentState === 'background') void services.setupCheck.refreshStatus();
    else setActive(true);
    const subscription = AppState.addEventListener('change', (appState) =>
      setActive(appState === 'active'),
    );
    return () => {
      subscription.remove();
      // No event is received on the failure screen, so the time there counts toward the timeout.
      if (AppState.currentState === 'active') setActive(false);
    };
  }, [services]);
}
