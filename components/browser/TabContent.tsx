import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessagePage } from '@/components/ui/MessagePage';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectSelectedTab } from '@/lib/browser/selectors';
import { getTabContent } from '@/lib/browser/tab';
import { clearEndedSessions } from '@/lib/session/wipeSession';

import { BlankTab } from './BlankTab';
import { LiveWebViews } from './LiveWebViews';
import { LoadProgress } from './LoadProgress';
import { PageErrorView } from './PageErrorView';

export function TabContent() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tab = useAppSelector(selectSelectedTab);
  const hasWipeFailed = useAppSelector((state) => state.session.hasWipeFailed);

  // After a wipe, the cover and the address field get the first frame. The cover hides the rest.
  const isAfterManualWipe = useAppSelector((state) => state.session.trigger === 'manual');
  const isBlankTabDrawn = useDeferredValue(true, !isAfterManualWipe);

  if (hasWipeFailed) {
    return (
      <MessagePage
        icon="cleaning-services"
        fill="dangerFill"
        title={t('wipe.failedTitle')}
        description={t('wipe.failedText')}
      >
        <Button label={t('common.retry')} onPress={() => dispatch(clearEndedSessions())} />
      </MessagePage>
    );
  }
  return (
    <View style={styles.content}>
      <LiveWebViews />
      {getTabContent(tab) === 'blank' && isBlankTabDrawn && <BlankTab />}
      {tab.error && <PageErrorView tabId={tab.id} error={tab.error} />}
      <LoadProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
