import { listNames, readValue, removeValue } from '@/device/storage';
import { fitting, mergeSpots, overflow } from '@/lib/archive-pages';
import { decodeList } from '@/lib/decode';
import { removeSpots } from '@/lib/parking';
import { spotSchema, type Spot } from '@/lib/records';

import type { Commit } from './change';
import { replaceValue, salvage } from './damage';
import { currentData, useStore } from './state';

// Everything here must run inside transact().
const FOLDER = 'archive/';

let pages = new Map<number, Spot[]>();

async function pageNumbers(): Promise<number[]> {
  const numbers = (await listNames(FOLDER)).map((name) => Number(name.slice(FOLDER.length)));
  return numbers.filter(Number.isInteger).sort((a, b) => a - b);
}

/** Null for a page that cannot be read, which is then left exactly as it is. */
async function readPage(number: number): Promise<Spot[] | null> {
  const name = FOLDER + number;
  try {
    return await salvage(name, await readValue(name), (text) => decodeList(spotSchema, text));
  } catch {
    return null;
  }
}

const publish = (): void => useStore.setState({ archived: mergeSpots([...pages.values()]) });

async function writePage(number: number, spots: Spot[]): Promise<void> {
  await replaceValue(FOLDER + number, JSON.stringify(spots));
  if (spots.length === 0) await removeValue(FOLDER + number);
  if (useStore.getState().archived) pages.set(number, spots);
}

export async function readArchive(): Promise<Spot[]> {
  if (!useStore.getState().archived) {
    const numbers = await pageNumbers();
    pages = new Map();
    for (const number of numbers) {
      const page = await readPage(number);
      if (page) pages.set(number, page);
    }
    useStore.setState({ unreadablePages: numbers.length - pages.size });
    publish();
  }
  return useStore.getState().archived ?? [];
}

export async function purgeArchive(doomed: (spot: Spot) => boolean): Promise<void> {
  await readArchive();
  const touched = [...pages].filter(([, page]) => page.some(doomed));
  try {
    for (const [number, page] of touched) {
      await writePage(
        number,
        page.filter((spot) => !doomed(spot)),
      );
    }
  } finally {
    if (touched.length > 0) publish();
  }
}

/** Moves the oldest picked-up spots out a page at a time, each written there before it is dropped here. */
export async function archiveOverflow(commit: Commit): Promise<void> {
  let incoming = overflow(currentData().spots);
  while (incoming.length > 0) {
    const last = (await pageNumbers()).at(-1);
    const recent = new Set(currentData().spots.map(({ id }) => id));
    // A move that was cut short left its copies on the last page.
    const lastPage = last === undefined ? null : (await readPage(last))?.filter(({ id }) => !recent.has(id));
    const hasRoom = last !== undefined && lastPage && fitting(lastPage, incoming).length > 0;
    const [number, page] = hasRoom ? [last, lastPage] : [(last ?? -1) + 1, []];
    const moving = fitting(page, incoming);
    await writePage(number, [...page, ...moving]);
    if (useStore.getState().archived) publish();
    const moved = new Set(moving);
    await commit((data) => removeSpots(data, (spot) => moved.has(spot)));
    incoming = incoming.slice(moving.length);
  }
}

/** Brings an archived spot back among the recent ones, where every rule can reach it. */
export async function unarchive(spotId: string, commit: Commit): Promise<void> {
  if (currentData().spots.some(({ id }) => id === spotId)) return;
  const spot = (await readArchive()).find(({ id }) => id === spotId);
  if (!spot) return;
  await commit((data) => ({ ...data, spots: [spot, ...data.spots] }));
  await purgeArchive(({ id }) => id === spotId);
}
