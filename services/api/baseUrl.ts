import { Platform } from 'react-native';
import { mediaPath } from '../../domain/api/media';

export function baseUrl(): string {
  if (Platform.OS === 'web') return location.origin;
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build the app again.");
  return address.replace(/\/+$/, '');
}

export const mediaUrl = (key: string) => baseUrl() + mediaPath(key);
