import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { Screen } from '@/components/ui/Screen';

interface CrashScreenProps {
  onContinue: () => void;
}

export function CrashScreen({ onContinue }: CrashScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <MessagePage
        icon="healing"
        fill="warning"
        title={t('appError.crashTitle')}
        description={t('appError.crashText')}
      >
        <Button label={t('common.continue')} onPress={onContinue} />
      </MessagePage>
    </Screen>
  );
}
