import { SECOND } from '@/constants/time';
import { addressResolver } from '@/device/address-resolver';
import { isForeground } from '@/device/lifecycle';
import { coalesce, withinTime } from '@/lib/async';
import { fillAddress } from '@/lib/parking';
import type { Spot } from '@/lib/records';

import { change } from '../change';
import { currentData } from '../state';

const LOOKUP_MS = 15 * SECOND;

const tried = new Set<string>();
const placeKey = ({ id, lat, lng }: Spot): string => `${id} ${lat} ${lng}`;

const nextMissing = (): Spot | undefined =>
  currentData().spots.findLast((spot) => spot.address === null && !tried.has(placeKey(spot)));

/** One lookup at a time, newest first, and only in front: Android refuses otherwise and iOS rations them. */
export const fillAddresses = coalesce(async (): Promise<void> => {
  for (let spot = nextMissing(); spot && isForeground(); spot = nextMissing()) {
    const asked = spot;
    tried.add(placeKey(asked));
    const answer = await withinTime(
      addressResolver.lookup(asked.lat, asked.lng).then((address) => ({ address })),
      LOOKUP_MS,
    );
    // Offline or rationed: the rest would fail too.
    if (!answer) return;
    const { address } = answer;
    if (address) await change((data) => fillAddress(data, asked, address)).catch(() => undefined);
  }
});

export function retryAddresses(): Promise<void> {
  tried.clear();
  return fillAddresses();
}
