import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/session/ErrorBoundary';
import { WipeFade } from '@/components/session/WipeFade';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { wipeSession } from '@/lib/session/wipeSession';

import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';

/** The current screen, and the layers that are present on all screens. */
export function AppContent() {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { direction } = useLanguage();
  const { PrivacyCoverControl } = useServices();
  const areFontsReady = useAppFonts();
  const isStateLoaded = useAppSelector((state) => state.launch.status !== 'loading');
  const sessionId = useAppSelector((state) => state.session.id);
  const isAfterManualWipe = useAppSelector((state) => state.session.trigger === 'manual');
  const foregroundCount = useAppSelector((state) => state.session.foregroundCount);
  const isReady = areFontsReady && isStateLoaded;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => Keyboard.dismiss(), [sessionId]);

  return (
    <View style={[styles.root, { backgroundColor: colors.background, direction }]}>
      {isReady && (
        <ErrorBoundary Fallback={CrashScreen} onError={() => dispatch(wipeSession('error'))}>
          {/* The key discards every screen, sheet and draft of the previous session. */}
          <View key={sessionId} style={styles.root}>
            <RootNavigator />
            {isAfterManualWipe && <WipeFade />}
          </View>
        </ErrorBoundary>
      )}
      <PrivacyCoverControl foregroundCount={foregroundCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
