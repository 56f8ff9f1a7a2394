import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};
