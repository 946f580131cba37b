import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/lib/services';

export const settingsStorage: KeyValueStorage = AsyncStorage;
