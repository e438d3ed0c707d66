import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// The keychain outlives a reinstall and ordinary storage does not, so a secret counts only while its mark is there.
const markOf = (name: string) => `has:${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return (await AsyncStorage.getItem(markOf(name))) && SecureStore.getItemAsync(name);
}

export async function writeSecret(name: string, value: string) {
  await SecureStore.setItemAsync(name, value);
  await AsyncStorage.setItem(markOf(name), 'yes');
}

export async function removeSecret(name: string) {
  await AsyncStorage.removeItem(markOf(name));
  await SecureStore.deleteItemAsync(name);
}
