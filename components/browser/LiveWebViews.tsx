import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { LiveView } from '@/lib/browser/browserState';
import { handleNavigationRequest } from '@/lib/browser/handleNavigationRequest';
import { handleWebViewEvent } from '@/lib/browser/handleWebViewEvent';
import { registerWebView } from '@/lib/browser/registerWebView';
import { selectLiveViews, selectVisibleViewKey } from '@/lib/browser/selectors';
import { getPageScript } from '@/lib/pageScripts/getPageScript';

interface LiveWebViewProps {
  view: LiveView;
  isShown: boolean;
  /** False for the shown view while another screen covers the browser. */
  isVisible: boolean;
}

function LiveWebView({ view, isShown, isVisible }: LiveWebViewProps) {
  const dispatch = useAppDispatch();
  const { WebView } = useServices();
  const sessionId = useAppSelector((state) => state.session.id);
  const allowAutofill = useAppSelector((state) => state.settings.allowAutofill);

  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
    >
      <WebView
        ref={(handle) => dispatch(registerWebView(view, handle))}
        sessionId={sessionId}
        initialUrl={view.initialUrl}
        pageScript={getPageScript({ allowAutofill })}
        allowAutofill={allowAutofill}
        isVisible={isVisible}
        onNavigationRequest={(request) => dispatch(handleNavigationRequest(view.key, request))}
        onEvent={(event) => dispatch(handleWebViewEvent(view.key, event))}
      />
    </View>
  );
}

export function LiveWebViews() {
  const views = useAppSelector(selectLiveViews);
  const shownViewKey = useAppSelector(selectVisibleViewKey);
  // Deferred, so that pausing the page does not delay the first frame of the screen above it.
  const isScreenFocused = useDeferredValue(useIsFocused());

  return views.map((view) => (
    <LiveWebView
      key={view.key}
      view={view}
      isShown={view.key === shownViewKey}
      isVisible={view.key === shownViewKey && isScreenFocused}
    />
  ));
}

const styles = StyleSheet.create({
  // display: 'none' would destroy the view on iOS, with its scroll position and form text.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
