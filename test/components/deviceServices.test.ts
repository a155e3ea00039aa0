import { deviceServices } from '@/services/deviceServices';
import { redactError } from '@/services/redactError';
import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const { tokenStore } = deviceServices;

describe('the token store', () => {
  beforeEach(async () => {
    await tokenStore.loadToken();
    await tokenStore.saveToken('secret-token');
  });

  test('keeps the token across app starts', async () => {
    expect(await tokenStore.loadToken()).toBe('secret-token');
  });

  test('drops a token that outlived an uninstall', async () => {
    await AsyncStorage.clear();
    expect(await tokenStore.loadToken()).toBeNull();
  });
});

test('a crash report keeps the stack but none of the text', () => {
  const error = Object.assign(new TypeError('bad value: meet me\n  at the studio'), {
    config: { data: 'meet me' },
  });
  const report = redactError(error);
  expect(report.stack).toContain('deviceServices.test');
  expect(JSON.stringify([report, report.message, report.stack])).not.toMatch(/meet me|the studio/);
});
