import { SAME_PLACE_M } from '@/constants/limits';
import { DAY, SECOND } from '@/constants/time';

import { distanceM } from './geo';
import { activeSpot, findCar, findSpot, hasTimeLeft, lastSpot, liveTimer, suspendedTimer } from './lookup';
import { patched, toInstant, toMs, type Data, type Moment, type Place, type Spot } from './records';
import { Refusal } from './refusal';
import { reissueTimer } from './timers';

const DOUBLE_TAP_MS = 2 * SECOND;
const DOUBLE_TAP_M = 10;

export interface Parking {
  carId: string;
  place: Place;
  source: Spot['source'];
  /** When the car stopped, where that was before now. */
  at?: number;
}

export function patchSpot(data: Data, spotId: string, patch: Partial<Spot>): Data {
  if (!findSpot(data, spotId)) throw new Refusal('This spot has been deleted.');
  return { ...data, spots: patched(data.spots, spotId, patch) };
}

export function pickUp(data: Data, spotId: string, at: number): Data {
  if (findSpot(data, spotId)?.status !== 'active') return data;
  return patchSpot(data, spotId, { status: 'picked_up', pickedUpAt: toInstant(at) });
}

function isDoubleTap(previous: Spot, { place, source }: Parking, now: number): boolean {
  return (
    source === 'tap' &&
    previous.source === 'tap' &&
    Math.abs(now - toMs(previous.savedAt)) < DOUBLE_TAP_MS &&
    distanceM(previous, place) < DOUBLE_TAP_M
  );
}

export function park(data: Data, parking: Parking, moment: Moment): Data {
  const { carId, place, source, at = moment.now } = parking;
  if (!findCar(data, carId)) throw new Refusal('This car has been deleted.');
  const previous = activeSpot(data, carId);
  if (previous && isDoubleTap(previous, parking, moment.now)) return data;

  const spot: Spot = {
    id: moment.newId(),
    carId,
    lat: place.lat,
    lng: place.lng,
    accuracyM: place.accuracyM,
    source,
    status: 'active',
    address: null,
    note: '',
    photoPath: null,
    savedAt: toInstant(at),
    pickedUpAt: null,
    replacedSpotId: previous?.id ?? null,
  };
  const vacated = previous ? pickUp(data, previous.id, at) : data;
  const parked = { ...vacated, spots: [...vacated.spots, spot] };
  const timer = liveTimer(data, previous?.id);
  const keepsTimer = previous && hasTimeLeft(timer, moment.now) && distanceM(previous, place) <= SAME_PLACE_M;
  return keepsTimer ? reissueTimer(parked, timer, spot.id, moment) : parked;
}

/** Makes a picked-up spot active again, with its timer, unless the car has been parked since. */
export function restoreSpot(data: Data, spotId: string, moment: Moment): Data {
  const spot = findSpot(data, spotId);
  if (spot?.status !== 'picked_up' || lastSpot(data, spot.carId) !== spot) return data;
  return reactivate(data, spot, moment);
}

function reactivate(data: Data, spot: Spot, moment: Moment): Data {
  const restored = patchSpot(data, spot.id, { status: 'active', pickedUpAt: null });
  const timer = suspendedTimer(data, spot.id);
  if (!timer) return restored;
  const timers = data.timers.filter((other) => !(other.spotId === spot.id && other.endedWithSpot));
  return reissueTimer({ ...restored, timers }, timer, spot.id, moment);
}

export function removeSpots(data: Data, doomed: (spot: Spot) => boolean): Data {
  return data.spots.some(doomed) ? { ...data, spots: data.spots.filter((spot) => !doomed(spot)) } : data;
}

export function undoParking(data: Data, spotId: string, moment: Moment): Data {
  const spot = findSpot(data, spotId);
  if (spot?.status !== 'active') return data;
  const without = removeSpots(data, (other) => other === spot);
  const replaced = findSpot(without, spot.replacedSpotId);
  return replaced ? reactivate(without, replaced, moment) : without;
}

export const movePin = (data: Data, spotId: string, { lat, lng, accuracyM }: Place): Data =>
  patchSpot(data, spotId, { lat, lng, accuracyM, address: null });

/** Drops an answer for a spot that was moved or deleted while it was being looked up. */
export function fillAddress(data: Data, asked: Spot, address: string): Data {
  const spot = findSpot(data, asked.id);
  return spot?.lat === asked.lat && spot.lng === asked.lng ? patchSpot(data, spot.id, { address }) : data;
}

export const leftAt = (spot: Spot): number => toMs(spot.pickedUpAt ?? spot.savedAt);

export const isOlderThan = (spot: Spot, days: number, now: number): boolean =>
  spot.status === 'picked_up' && now - leftAt(spot) > days * DAY;

/** Whether a change left the car without the timer that it had. */
export function endedTimer(before: Data, after: Data, carId: string): boolean {
  const timerIn = (data: Data): unknown => liveTimer(data, activeSpot(data, carId)?.id);
  return Boolean(timerIn(before)) && !timerIn(after);
}
