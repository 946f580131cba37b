import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { LiveView } from '@/lib/browser/browserState';
import { handleNavigationRequest } from '@/lib/browser/handleNavigationRequest';
import { handleWebViewEvent } from '@/lib/browser/handleWebViewEvent';
import { registerWebView } from '@/lib/browser/registerWebView';
import { selectLiveViews, selectVisibleViewKey } from '@/lib/browser/selectors';
import { getPageScript } from '@/lib/pageScripts/getPageScript';

function LiveWebView({ view }: { view: LiveView }) {
  const dispatch = useAppDispatch();
  const { WebView } = useServices();
  const isScreenFocused = useIsFocused();
  const sessionId = useAppSelector((state) => state.session.id);
  const allowAutofill = useAppSelector((state) => state.settings.allowAutofill);
  const isShown = useAppSelector((state) => selectVisibleViewKey(state) === view.key);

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
        isVisible={isShown && isScreenFocused}
        onNavigationRequest={(request) => dispatch(handleNavigationRequest(view.key, request))}
        onEvent={(event) => dispatch(handleWebViewEvent(view.key, event))}
      />
    </View>
  );
}

export function LiveWebViews() {
  return useAppSelector(selectLiveViews).map((view) => <LiveWebView key={view.key} view={view} />);
}

const styles = StyleSheet.create({
  // display: 'none' would destroy the view on iOS, with its scroll position and form text.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
