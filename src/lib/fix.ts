import { FRESH_FIX_MS, GOOD_ACCURACY_M } from '@/constants/limits';

import { toInstant, toMs, type Fix, type Place } from './records';

export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'approximate' | 'services-off';

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  timestamp: number;
}

/** Phones report an unknown accuracy or speed as null or as a number that cannot be. */
export function toFix({ coords, timestamp }: Reading): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    at: toInstant(timestamp),
  };
}

export const isFresh = (fix: Fix, now: number, maxAgeMs: number = FRESH_FIX_MS): boolean =>
  now - toMs(fix.at) <= maxAgeMs;

export const isAccurate = (place: Place, limitM: number = GOOD_ACCURACY_M): boolean =>
  place.accuracyM !== null && place.accuracyM <= limitM;

export const canLocate = (access: LocationAccess | null): boolean =>
  access === 'granted' || access === 'approximate';
