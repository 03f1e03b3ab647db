import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, existsMMKV } from 'react-native-mmkv';

import type { DiaryStorage, KeyValueStore, OpenStorageResult } from './diaryStorage';

// Background wake-ups must be able to read the key while the phone is locked.
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
// MMKV takes the key as a string and truncates it to 32 bytes for AES-256.
const KEY_LENGTH = 32;

function getStoreId(generation: number): string {
  return `diary-${generation}`;
}

/** The number of diary files. Only `startNewStore` raises it above 1. */
function countStores(): number {
  let storeCount = 0;
  while (existsMMKV(getStoreId(storeCount + 1))) storeCount++;
  return storeCount;
}

function openEncryptedStore(id: string, encryptionKey: string): KeyValueStore {
  const mmkv = createMMKV({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: (key) => mmkv.getString(key),
    contains: (key) => mmkv.contains(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Failed to remove key ${key}`);
    },
    clearAll: () => {
      mmkv.clearAll();
      mmkv.trim();
    },
  };
}

/** Stores the key before it creates the file, so that no file exists without a key. */
async function createEncryptedStore(id: string): Promise<KeyValueStore> {
  const encryptionKey = Array.from(getRandomBytes(KEY_LENGTH), (byte) =>
    KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length),
  ).join('');
  await SecureStore.setItemAsync(`${id}.key`, encryptionKey, KEY_OPTIONS);
  return openEncryptedStore(id, encryptionKey);
}

async function openStore(): Promise<OpenStorageResult> {
  const storeCount = countStores();
  if (storeCount === 0) {
    return { status: 'opened', store: await createEncryptedStore(getStoreId(1)) };
  }
  const id = getStoreId(storeCount);
  const encryptionKey = await SecureStore.getItemAsync(`${id}.key`, KEY_OPTIONS).catch(() => null);
  if (encryptionKey === null) return { status: 'keyUnavailable' };
  return { status: 'opened', store: openEncryptedStore(id, encryptionKey) };
}

export const mmkvDiaryStorage: DiaryStorage = {
  openStore,
  async startNewStore() {
    await createEncryptedStore(getStoreId(countStores() + 1));
  },
};
