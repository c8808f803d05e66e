import { SECOND } from '@/constants/time';
import type { DetectorHandlers } from '@/device/detector-types';
import { createQueue } from '@/lib/async';
import { lastRolledAt } from '@/lib/detection/drive';
import { observeSpeed, restDrive, walkStarted } from '@/lib/detection/motion-rules';
import { toMs } from '@/lib/records';

import { change } from '../change';
import { syncAlarms } from '../followers/alarms';
import { syncDetection } from '../followers/detection';
import { applyOutcome } from './outcome';

const WALK_STEPS = 25;
const SHORTEST_WALK_MS = 15 * SECOND;

const enqueue = createQueue();

/** iOS: speed shows the drive, and steps since the car stopped confirm the walk. */
export const handleBackgroundFixes: DetectorHandlers['onFixes'] = (fixes, countSteps) =>
  enqueue(async () => {
    const latest = fixes.at(-1);
    if (!latest) return;
    const at = toMs(latest.at);
    const { after } = await change((data) => restDrive(fixes.reduce(observeSpeed, data), at));
    const { drive } = after.detection;
    if (drive && at - lastRolledAt(drive) >= SHORTEST_WALK_MS) {
      const steps = await countSteps(lastRolledAt(drive), at).catch(() => 0);
      if (steps >= WALK_STEPS) {
        await applyOutcome((data, moment) => walkStarted(data, at, latest, moment));
        await syncAlarms();
      }
    }
    await syncDetection();
  });
