import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small records as JSON. A row that is missing or damaged reads as null. */
export const jsonStorage = {
  read: <Value>(key: string): Promise<Value | null> =>
    AsyncStorage.getItem(key)
      .then(row => (row === null ? null : (JSON.parse(row) as Value)))
      .catch(() => null),
  has: async (key: string) => (await AsyncStorage.getItem(key)) !== null,
  keysUnder: async (prefix: string) => (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix)),
  write: (key: string, value: unknown) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key: string) => AsyncStorage.removeItem(key),
};
