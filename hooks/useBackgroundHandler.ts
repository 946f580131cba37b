import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useBackgroundHandler(onBackground: () => void): void {
  const { appLifecycle } = useServices();
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => appLifecycle.addBackgroundListener(() => handleBackground()), [appLifecycle]);
}
