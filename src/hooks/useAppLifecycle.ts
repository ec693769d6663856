import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { enterBackground, enterForeground } from '@/services/appLifecycle';
import { showErrorToast } from '@/store/toastStore';

export function useAppLifecycle(): void {
  const services = useServices();

  useEffect(() => {
    void services.setupCheck.refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      focusManager.setFocused(isActive);
      (isActive ? enterForeground(services) : enterBackground(services)).catch(showErrorToast);
    });
    return () => subscription.remove();
  }, [services]);
}
