import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AddressAction } from '@/components/browser/AddressAction';
import { BrowserMenu } from '@/components/browser/BrowserMenu';
import { PageBackHandler } from '@/components/browser/PageBackHandler';
import { PageDialogSheet } from '@/components/browser/PageDialogSheet';
import { TabContent } from '@/components/browser/TabContent';
import { Toolbar } from '@/components/browser/Toolbar';
import { NoticeBar } from '@/components/session/NoticeBar';
import { Screen } from '@/components/ui/Screen';
import { DownloadSheet } from '@/components/vault/DownloadSheet';
import { ExportSheet, selectHasExportSheet } from '@/components/vault/ExportSheet';
import { LatestDownloadBar } from '@/components/vault/LatestDownloadBar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { submitAddress } from '@/lib/browser/navigationCommands';
import { selectPageDialog } from '@/lib/browser/selectors';
import { selectDownloadPrompt } from '@/lib/vault/downloads/downloadsSlice';

export function BrowserScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const pageDialog = useAppSelector(selectPageDialog);
  const downloadPrompt = useAppSelector(selectDownloadPrompt);
  const hasExportSheet = useAppSelector(selectHasExportSheet);
  const [draft, setDraft] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function changeDraft(newDraft: string) {
    setIsMenuOpen(false);
    setDraft(newDraft);
  }

  function endEditing() {
    Keyboard.dismiss();
    setDraft(null);
  }

  function submitDraft() {
    if (dispatch(submitAddress(draft ?? ''))) endEditing();
  }

  function openTabGrid() {
    setIsMenuOpen(false);
    navigation.navigate('Tabs');
  }

  // What the user opened comes first, so a page cannot block the address field or the menu.
  function renderOverlay() {
    if (draft !== null)
      return <AddressAction draft={draft} onSubmit={submitDraft} onDismiss={endEditing} />;
    if (isMenuOpen) return <BrowserMenu onDismiss={() => setIsMenuOpen(false)} />;
    if (hasExportSheet) return <ExportSheet />;
    if (pageDialog) return <PageDialogSheet key={pageDialog.id} dialog={pageDialog} />;
    return downloadPrompt && <DownloadSheet prompt={downloadPrompt} />;
  }

  return (
    <Screen
      topBar={
        <Toolbar
          draft={draft}
          onDraftChange={changeDraft}
          onSubmit={submitDraft}
          isMenuOpen={isMenuOpen}
          onMenuPress={() => setIsMenuOpen(!isMenuOpen)}
          onTabsPress={openTabGrid}
        />
      }
      overlay={isFocused && renderOverlay()}
      bottomBar={<NoticeBar />}
    >
      <PageBackHandler />
      <TabContent />
      <LatestDownloadBar />
    </Screen>
  );
}
