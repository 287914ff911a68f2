import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitUntil } from './screen';

export async function readStorageEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Returns everything that the app has saved in AsyncStorage, as one string. */
export async function readStorage() {
  return (await readStorageEntries()).flat().join('\n');
}

export function waitUntilStored(text) {
  return waitUntil(async () => expect(await readStorage()).toContain(text));
}

export function waitUntilErased(text) {
  return waitUntil(async () => expect(await readStorage()).not.toContain(text));
}
