import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Consumes Android Back while the component is mounted. The newest handler gets the press. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const { appLifecycle } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    return appLifecycle.addBackListener(() => {
      handleBack();
      return true;
    });
  }, [appLifecycle, isEnabled]);
}
