import { useTranslation } from 'react-i18next';

import { TabGrid } from '@/components/browser/TabGrid';
import { StackScreen } from '@/components/session/StackScreen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectTabCount } from '@/lib/browser/selectors';
import { closeTab, openTab, switchToTab } from '@/lib/browser/tabCommands';

export function TabsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const tabCount = useAppSelector(selectTabCount);

  function handleSelect(tabId: string) {
    dispatch(switchToTab(tabId));
    navigation.goBack();
  }

  function handleClose(tabId: string) {
    dispatch(closeTab(tabId));
    if (tabCount === 1) navigation.goBack();
  }

  function handleNewTab() {
    if (dispatch(openTab())) navigation.goBack();
  }

  return (
    <StackScreen title={t('tabs.count', { count: tabCount })}>
      <TabGrid onSelect={handleSelect} onClose={handleClose} />
      <Footer>
        <Button label={t('tabs.new')} icon="add" onPress={handleNewTab} />
      </Footer>
    </StackScreen>
  );
}
