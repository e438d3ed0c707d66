import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';

// Browsers offer `crypto.randomUUID` only over HTTPS, and a phone on the same Wi-Fi opens the server without it.
export const randomUUID = () => bytesToHex(getRandomBytes(16)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
