import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

/** Opens a named database. On iOS the package's default one rewrites a manifest on every write. */
export function openStorage(): AsyncStorage {
  return createAsyncStorage('ovalo');
}
