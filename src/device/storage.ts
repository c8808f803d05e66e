import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageFull, WriteFailed } from '@/lib/refusal';

const PREFIX = 'parked-car/';
const FULL = /quota|is full|SQLITE_FULL|no space|enough space|out of space/i;

export const readValue = (name: string): Promise<string | null> => AsyncStorage.getItem(PREFIX + name);
export const removeValue = (name: string): Promise<void> => AsyncStorage.removeItem(PREFIX + name);

export async function writeValue(name: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(PREFIX + name, text);
  } catch (error) {
    throw FULL.test(String(error)) ? new StorageFull() : new WriteFailed();
  }
}

export async function listNames(folder: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + folder)).map((key) => key.slice(PREFIX.length));
}
