import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

/** Opens a named database. The package's default one is limited to 6 MB on Android. */
export function openStorage(): AsyncStorage {
  return createAsyncStorage('ovalo');
}
