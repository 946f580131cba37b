import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OwnerGate } from '@/components/lock/OwnerGate';
import { DownloadKeepAwake } from '@/components/vault/DownloadKeepAwake';
import { useLanguage } from '@/contexts/LanguageContext';
import type { RouteParameters } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';

import { AboutScreen } from './AboutScreen';
import { AutofillScreen } from './AutofillScreen';
import { BiometricSetupScreen } from './BiometricSetupScreen';
import { BrowserScreen } from './BrowserScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { LanguageScreen } from './LanguageScreen';
import { LicensesScreen } from './LicensesScreen';
import { SettingsScreen } from './SettingsScreen';
import { TabsScreen } from './TabsScreen';
import { VaultScreen } from './VaultScreen';
import { ViewerScreen } from './ViewerScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

export function SessionNavigator() {
  const { background } = useColors();
  const { direction } = useLanguage();
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'default',
    // Android detaches the screen below a card, and its web views flash white on return.
    presentation: Platform.OS === 'ios' ? 'card' : 'transparentModal',
  };

  return (
    <NavigationContainer
      direction={direction}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Browser" component={BrowserScreen} options={{ presentation: 'card' }} />
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Group
          screenLayout={({ children }) => <OwnerGate area="vault">{children}</OwnerGate>}
        >
          <Stack.Screen name="Vault" component={VaultScreen} />
          <Stack.Screen name="Viewer" component={ViewerScreen} />
        </Stack.Group>
        <Stack.Group
          screenLayout={({ children }) => <OwnerGate area="settings">{children}</OwnerGate>}
        >
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Autofill" component={AutofillScreen} />
          <Stack.Screen name="BiometricSetup" component={BiometricSetupScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <DownloadKeepAwake />
    </NavigationContainer>
  );
}
