import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RouteParameters = {
  Browser: undefined;
  Tabs: undefined;
  Vault: undefined;
  Viewer: { itemId: string };
  Settings: { initialSheet: 'timeout' } | undefined;
  Autofill: undefined;
  BiometricSetup: undefined;
  ChangePin: undefined;
  Language: undefined;
  About: undefined;
  Licenses: undefined;
};

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
