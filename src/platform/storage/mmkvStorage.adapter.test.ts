import * as SecureStore from 'expo-secure-store';
import { createMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import { mmkvDiaryStorage } from './mmkvStorage.adapter';

jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount)),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 7,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), existsMMKV: jest.fn() }));

const keychain = new Map<string, string>();
const keysByFileId = new Map<string, string | undefined>();

beforeEach(() => {
  jest.clearAllMocks();
  keychain.clear();
  keysByFileId.clear();
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async (key) => keychain.get(key) ?? null);
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementation(async (key, value) => void keychain.set(key, value));
  jest.mocked(existsMMKV).mockImplementation((id) => keysByFileId.has(id));
  jest.mocked(createMMKV).mockImplementation((configuration) => {
    keysByFileId.set(configuration!.id, configuration!.encryptionKey);
    return {} as MMKV;
  });
});

describe('mmkvDiaryStorage', () => {
  it('encrypts a new diary with AES-256 and a 32-character key', async () => {
    await mmkvDiaryStorage.openStore();
    expect(createMMKV).toHaveBeenCalledWith(
      expect.objectContaining({
        encryptionType: 'AES-256',
        encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
      }),
    );
  });

  it('keeps the key readable while the phone is locked', async () => {
    await mmkvDiaryStorage.openStore();
    expect(jest.mocked(SecureStore.setItemAsync).mock.calls[0]![2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
  });

  it('reopens the diary with the same key', async () => {
    await mmkvDiaryStorage.openStore();
    await mmkvDiaryStorage.openStore();
    const [firstCall, secondCall] = jest.mocked(createMMKV).mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it.each([
    ['is missing', async () => null],
    ['cannot be read', () => Promise.reject(new Error('Keychain is locked'))],
  ])('touches nothing when the key %s', async (_description, readKey) => {
    keysByFileId.set('diary-1', 'lost');
    jest.mocked(SecureStore.getItemAsync).mockImplementation(readKey);
    expect(await mmkvDiaryStorage.openStore()).toEqual({ status: 'keyUnavailable' });
    expect([...keysByFileId, ...keychain]).toEqual([['diary-1', 'lost']]);
  });

  it('starts a new diary beside the unreadable file', async () => {
    keysByFileId.set('diary-1', 'lost');
    await mmkvDiaryStorage.startNewStore();
    expect((await mmkvDiaryStorage.openStore()).status).toBe('opened');
    expect(keysByFileId.get('diary-1')).toBe('lost');
  });
});
