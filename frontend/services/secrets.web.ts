import AsyncStorage from '@react-native-async-storage/async-storage';

// Browsers have no secure store.
export const { getItem: readSecret, setItem: writeSecret, removeItem: removeSecret } = AsyncStorage;
