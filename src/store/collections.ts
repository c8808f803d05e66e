import { readValue, writeValue } from '@/device/storage';
import { decodeList, decodeObject, type Decoded } from '@/lib/decode';
import {
  carSchema,
  detectionSchema,
  settingsSchema,
  spotSchema,
  timerSchema,
  type Data,
} from '@/lib/records';
import { Refusal } from '@/lib/refusal';

import { countDamagedCopies, replaceValue, salvage } from './damage';

const FORMAT = 1;
const NAMES = ['format', 'cars', 'spots', 'timers', 'settings', 'detection'];

/** The five collections as storage holds them. */
export interface Collections {
  data: Data;
  hasFormat: boolean;
}

const decodeFormat = (text: string | null): Decoded<number> => ({
  value: FORMAT,
  damaged: text !== null && Number(text) !== FORMAT,
});

export async function readCollections(): Promise<Collections> {
  const [format = null, cars = null, spots = null, timers = null, settings = null, detection = null] =
    await Promise.all(NAMES.map(readValue)).catch(() => {
      throw new Refusal('Your saved parking could not be read from storage. Nothing has been changed.');
    });
  if (Number(format) > FORMAT) {
    throw new Refusal(
      'Your parking was saved by a newer version of this app. Update the app to open it. Nothing has been changed.',
    );
  }
  await countDamagedCopies();
  await salvage('format', format, decodeFormat);
  return {
    hasFormat: format !== null,
    data: {
      cars: await salvage('cars', cars, (text) => decodeList(carSchema, text)),
      spots: await salvage('spots', spots, (text) => decodeList(spotSchema, text)),
      timers: await salvage('timers', timers, (text) => decodeList(timerSchema, text)),
      settings: await salvage('settings', settings, (text) => decodeObject(settingsSchema, text)),
      detection: await salvage('detection', detection, (text) => decodeObject(detectionSchema, text)),
    },
  };
}

/**
 * Writes what differs, and updates `stored` key by key. iOS cannot write several keys at once, so the
 * order keeps every step valid: a timer lives only while its spot is active, which makes the write of
 * `spots` the moment that a change happens.
 */
export async function writeCollections(stored: Collections, next: Data): Promise<void> {
  async function write<Name extends keyof Data>(name: Name, value: Data[Name]): Promise<void> {
    if (value === stored.data[name]) return;
    if (!stored.hasFormat) await writeValue('format', String(FORMAT));
    stored.hasFormat = true;
    await replaceValue(name, JSON.stringify(value));
    stored.data = { ...stored.data, [name]: value };
  }

  const { timers, spots } = stored.data;
  const spotsChange = next.spots !== spots;
  const added = next.timers.filter((timer) => !timers.some(({ id }) => id === timer.id));
  if (spotsChange && added.length > 0) await write('timers', [...timers, ...added]);
  await write('spots', next.spots);
  await write('cars', next.cars);
  // These follow from a change that has already happened. One that fails goes with the next change.
  let hasHappened = spotsChange;
  for (const name of ['timers', 'settings', 'detection'] as const) {
    await write(name, next[name]).catch((error: unknown) => {
      if (!hasHappened) throw error;
    });
    hasHappened ||= added.length > 0;
  }
}
