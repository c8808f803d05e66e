import { toMs, type Car, type Data, type Spot, type Timer } from './records';

export const findCar = (data: Data, carId: string | null | undefined): Car | undefined =>
  data.cars.find((car) => car.id === carId);

export const findSpot = (data: Data, spotId: string | null | undefined): Spot | undefined =>
  data.spots.find((spot) => spot.id === spotId);

export const selectedCar = (data: Data): Car | undefined =>
  findCar(data, data.settings.selectedCarId) ?? data.cars[0];

export const activeSpot = (data: Data, carId: string | undefined): Spot | undefined =>
  data.spots.find((spot) => spot.carId === carId && spot.status === 'active');

export function newestSpot(spots: Spot[]): Spot | undefined {
  return spots.reduce<Spot | undefined>(
    (newest, spot) => (newest && toMs(newest.savedAt) > toMs(spot.savedAt) ? newest : spot),
    undefined,
  );
}

/** Where the car is, or else where it last was. */
export const lastSpot = (data: Data, carId: string): Spot | undefined =>
  activeSpot(data, carId) ?? newestSpot(data.spots.filter((spot) => spot.carId === carId));

export const liveTimer = (data: Data, spotId: string | undefined): Timer | undefined =>
  data.timers.find((timer) => timer.spotId === spotId && timer.state !== 'cancelled');

/** The timer that picking the spot up ended, which comes back if the spot does. */
export const suspendedTimer = (data: Data, spotId: string): Timer | undefined =>
  data.timers.findLast((timer) => timer.spotId === spotId && timer.endedWithSpot);

export const hasTimeLeft = (timer: Timer | undefined, now: number): timer is Timer =>
  timer !== undefined && toMs(timer.expiresAt) > now;
