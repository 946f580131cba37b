import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { goBack, goForward, reloadPage, stopLoading } from '@/lib/browser/navigationCommands';
import { selectCanGoBack, selectCanGoForward, selectSelectedTab } from '@/lib/browser/selectors';
import { getTabContent } from '@/lib/browser/tab';
import { openTab } from '@/lib/browser/tabCommands';
import type { AppThunk } from '@/lib/store';

interface BrowserMenuProps {
  onDismiss: () => void;
}

export function BrowserMenu({ onDismiss }: BrowserMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const tab = useAppSelector(selectSelectedTab);
  const canGoBack = useAppSelector(selectCanGoBack);
  const canGoForward = useAppSelector(selectCanGoForward);

  function runCommand(command: AppThunk<unknown>) {
    onDismiss();
    dispatch(command);
  }

  function openScreen(routeName: 'Tabs' | 'Vault' | 'Settings') {
    onDismiss();
    navigation.navigate(routeName);
  }

  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <ScrollView
        role="dialog"
        aria-label={t('browser.menu')}
        style={styles.menu}
        contentContainerStyle={styles.content}
      >
        <Card isRaised>
          <View style={styles.commands}>
            <IconButton
              label={t('common.back')}
              icon="arrow-back"
              isDisabled={!canGoBack}
              onPress={() => runCommand(goBack())}
            />
            <IconButton
              label={t('browser.forward')}
              icon="arrow-forward"
              isDisabled={!canGoForward}
              onPress={() => runCommand(goForward())}
            />
            {tab.isLoading ? (
              <IconButton
                label={t('browser.stop')}
                icon="close"
                onPress={() => runCommand(stopLoading())}
              />
            ) : (
              <IconButton
                label={t('browser.reload')}
                icon="refresh"
                isDisabled={getTabContent(tab) === 'blank'}
                onPress={() => runCommand(reloadPage())}
              />
            )}
          </View>
          <ListRow icon="add" title={t('tabs.new')} onPress={() => runCommand(openTab())} />
          <ListRow icon="grid-view" title={t('tabs.title')} onPress={() => openScreen('Tabs')} />
          <ListRow icon="lock" title={t('vault.title')} onPress={() => openScreen('Vault')} />
          <ListRow
            icon="settings"
            title={t('settings.title')}
            onPress={() => openScreen('Settings')}
          />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-start' },
  menu: { flexGrow: 0, minWidth: 248, maxWidth: '100%' },
  content: { padding: SPACING.sm },
  commands: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: SPACING.xs },
});
