import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getDisplayHost } from '@/lib/browser/addressBar';
import { continueOverHttp, goBack, reloadPage } from '@/lib/browser/navigationCommands';
import type { PageError } from '@/lib/browser/tab';
import { closeTab } from '@/lib/browser/tabCommands';

const ERROR_PAGES = {
  httpWarning: { icon: 'no-encryption', fill: 'warning', messagePrefix: 'pageError.http' },
  certificate: { icon: 'gpp-bad', fill: 'dangerFill', messagePrefix: 'pageError.certificate' },
  noConnection: { icon: 'wifi-off', fill: 'secondary', messagePrefix: 'pageError.connection' },
  rendererTerminated: { icon: 'memory', fill: 'accent', messagePrefix: 'pageError.renderer' },
} as const;

interface PageErrorViewProps {
  tabId: string;
  error: PageError;
}

export function PageErrorView({ tabId, error }: PageErrorViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { icon, fill, messagePrefix } = ERROR_PAGES[error.type];
  const host = getDisplayHost(error.url);
  const pageProps = {
    icon,
    fill,
    title: t(`${messagePrefix}Title`),
    subject: host ? host.prefix + host.domain : undefined,
    description: t(`${messagePrefix}Text`),
  };

  if (error.type === 'httpWarning') {
    return (
      <MessagePage {...pageProps}>
        <Button label={t('common.goBack')} onPress={() => dispatch(goBack())} />
        <Button
          label={t('pageError.continueOnce')}
          variant="outlined"
          onPress={() => dispatch(continueOverHttp())}
        />
      </MessagePage>
    );
  }
  return (
    <MessagePage {...pageProps}>
      {error.type === 'certificate' ? (
        <Button label={t('tabs.close')} onPress={() => dispatch(closeTab(tabId))} />
      ) : (
        <Button label={t('common.retry')} onPress={() => dispatch(reloadPage())} />
      )}
    </MessagePage>
  );
}
