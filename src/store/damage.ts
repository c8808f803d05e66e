import { listNames, writeValue } from '@/device/storage';
import type { Decoded } from '@/lib/decode';

import { useStore } from './state';

const FOLDER = 'damaged/';

export async function countDamagedCopies(): Promise<void> {
  useStore.setState({ damagedCopies: (await listNames(FOLDER)).length });
}

/** The usable part of a stored value. A damaged value is copied aside whole before it is replaced. */
export async function salvage<T>(
  name: string,
  text: string | null,
  decode: (text: string | null) => Decoded<T>,
): Promise<T> {
  const { value, damaged } = decode(text);
  if (damaged && text !== null) {
    await writeValue(`${FOLDER}${name}/${Date.now()}`, text);
    await countDamagedCopies();
    await writeValue(name, JSON.stringify(value));
  }
  return value;
}
