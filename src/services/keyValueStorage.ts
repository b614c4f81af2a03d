import { createAsyncStorage, type AsyncStorage } from '@react-native-async-storage/async-storage';

/** `setMany` is atomic: it stores all of its entries or none. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>;

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
