import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'conferwell.token';
const SIGNED_OUT_TOKENS_KEY = 'conferwell.signed-out-tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  getSignedOutTokens: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY, OPTIONS)) ?? '[]'),
  setSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};
