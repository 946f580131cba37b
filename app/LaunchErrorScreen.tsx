import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { Screen } from '@/components/ui/Screen';
import { useAppDispatch } from '@/hooks/useAppStore';
import { loadStoredState } from '@/lib/session/loadStoredState';
import { clearEndedSessions } from '@/lib/session/wipeSession';

const ERROR_PAGES = {
  storageError: { icon: 'sd-card-alert', messagePrefix: 'appError.storage' },
  pinMissing: { icon: 'key-off', messagePrefix: 'appError.pinMissing' },
} as const;

interface LaunchErrorScreenProps {
  status: keyof typeof ERROR_PAGES;
}

export function LaunchErrorScreen({ status }: LaunchErrorScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, messagePrefix } = ERROR_PAGES[status];

  function handleRetry() {
    // The wipe at launch reads the same storage, so it may have failed too.
    void dispatch(clearEndedSessions());
    void dispatch(loadStoredState());
  }

  return (
    <Screen>
      <MessagePage
        icon={icon}
        fill="dangerFill"
        title={t(`${messagePrefix}Title`)}
        description={t(`${messagePrefix}Text`)}
      >
        <Button label={t('common.retry')} onPress={handleRetry} />
      </MessagePage>
    </Screen>
  );
}
