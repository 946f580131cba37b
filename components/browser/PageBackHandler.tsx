import { useIsFocused } from '@react-navigation/native';

import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useBackHandler } from '@/hooks/useBackHandler';
import { handleBackPress } from '@/lib/browser/navigationCommands';

/** Android Back in the browser. It mounts before any overlay, so an overlay gets the press first. */
export function PageBackHandler() {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();

  useBackHandler(() => {
    if (!dispatch(handleBackPress())) appLifecycle.moveToBackground();
  }, useIsFocused());

  return null;
}
