import { formatDistance } from '@/lib/format';
import { bearingDeg, compassWord, distanceM, type LatLng } from '@/lib/geo';
import { usePosition } from '@/store/position';
import { useData } from '@/store/state';

/** Distance and direction from the driver as text, so that a fix redraws only when the words change. */
export function useWayTo(target: LatLng): { distance: string | null; direction: string | null } {
  const units = useData((data) => data.settings.units);
  const distance = usePosition(({ fix }) => fix && formatDistance(distanceM(fix, target), units));
  const direction = usePosition(({ fix }) =>
    fix && distanceM(fix, target) >= 1 ? compassWord(bearingDeg(fix, target)) : null,
  );
  return { distance, direction };
}
