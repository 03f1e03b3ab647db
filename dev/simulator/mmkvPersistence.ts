import { createMMKV } from 'react-native-mmkv';

import type { Persistence } from './persistence';

/** An unencrypted file of its own; the real diary's files are named `diary-N`. */
export function openMmkvPersistence(): Persistence {
  const mmkv = createMMKV({ id: 'evenday-simulator' });
  return {
    readAll: async () => new Map(mmkv.getAllKeys().map((key) => [key, mmkv.getString(key) ?? ''])),
    writeValue(key, value) {
      if (value === null) mmkv.remove(key);
      else mmkv.set(key, value);
    },
    flushWrites: async () => undefined,
  };
}
