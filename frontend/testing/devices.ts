import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// How each native module behaves, after the file of its source that is named.

/** SecureStoreOptions.swift: an item is readable only while the phone is unlocked, unless it was stored otherwise. */
export function keychainOf(phone) {
  const readableLocked = new Set();
  SecureStore.getItemAsync.mockImplementation(async (name) => {
    if (phone.locked && Platform.OS === 'ios' && !readableLocked.has(name)) throw new Error('Interaction not allowed');
    return phone.keychain.get(name) ?? null;
  });
  SecureStore.setItemAsync.mockImplementation(async (name, value, options) => {
    if (options?.keychainAccessible === SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) readableLocked.add(name);
    phone.keychain.set(name, value);
  });
  SecureStore.deleteItemAsync.mockImplementation(async (name) => void phone.keychain.delete(name));
}

/** NotificationPermissionsModule.kt: Android 13 says `denied` until it is granted, and asks again after one refusal. */
export function unaskedNotifications({ allow }) {
  let permission = { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', granted: false, canAskAgain: true };
  Notifications.getPermissionsAsync.mockImplementation(async () => permission);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    const canAskAgain = allow || Platform.OS === 'android';
    return (permission = { status: allow ? 'granted' : 'denied', granted: allow, canAskAgain });
  });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device token' });
}

/** NotificationRecords.swift and NotificationSerializer.java, for a push sent straight through APNs or FCM. */
export function tappedPush(identifier, data) {
  const request =
    Platform.OS === 'ios'
      ? { content: { data: data.body ?? null }, trigger: { type: 'push', payload: { aps: {}, ...data } } }
      : { content: { data }, trigger: { type: 'push', remoteMessage: { data } } };
  return { notification: { request: { identifier, ...request } } };
}

/** LocationModule.kt: with network location off, a reading opens a dialog, and declining it returns to the app. */
export function onlySatellites(phone, coords) {
  phone.settingsDialogs = 0;
  Location.getCurrentPositionAsync.mockImplementation(async ({ mayShowUserSettingsDialog = true }) => {
    if (Platform.OS === 'ios' || !mayShowUserSettingsDialog) return { coords };
    phone.settingsDialogs++;
    setTimeout(() => phone.system.emit('app change', 'active'), 1000);
    throw new Error('Location request failed due to unsatisfied device settings');
  });
}

/** MediaHandler.kt and ImageUtils.swift: a photo comes in its own format. */
export function photoLibraryWith({ format, ...size }) {
  const files = new Map();
  const save = (picture) => ({ uri: [...files.set(`file:///${files.size}`, picture).keys()].at(-1) });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ ...save({ format, ...size }), mimeType: `image/${format}` }],
  });
  ImageManipulator.manipulate.mockImplementation((source) => {
    let { width, height } = files.get(source) ?? source;
    const context = {
      resize(to) {
        const scale = to.width ? to.width / width : to.height / height;
        [width, height] = [Math.round(width * scale), Math.round(height * scale)];
        return context;
      },
      renderAsync: async () => ({ width, height, saveAsync: async (as) => save({ format: as.format, width, height }) }),
    };
    return context;
  });
  File.mockImplementation((uri) => files.get(uri));
}
