import { setStringAsync } from 'expo-clipboard';

export const clipboard = {
  setText: (text) => setStringAsync(text),
};
