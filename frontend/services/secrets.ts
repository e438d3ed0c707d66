import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The keychain outlives a reinstall and ordinary storage does not, so a secret counts only while its mark is there.
const markOf = (name: string) => `has:${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return (await AsyncStorage.getItem(markOf(name))) && SecureStore.getItemAsync(name);
}

export async function writeSecret(name: string, value: string) {
  // By default iOS cannot read it while the phone is locked, and a token that cannot be read signs the person out.
  await SecureStore.setItemAsync(name, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  await AsyncStorage.setItem(markOf(name), 'yes');
}

export async function removeSecret(name: string) {
  await AsyncStorage.removeItem(markOf(name));
  await SecureStore.deleteItemAsync(name);
}
