import { useState } from 'react';

import { saveAndTell } from '@/hooks/parking-feedback';
import { useSingleRun } from '@/hooks/use-single-run';
import { isAccurate } from '@/lib/fix';
import type { Fix } from '@/lib/records';
import { freshFix, waitForFix } from '@/store/position';

export type SaveStep =
  { name: 'waiting'; wait: AbortController } | { name: 'poor'; fix: Fix } | { name: 'no-fix' };

export interface TapSave {
  /** What stands between the tap and the save, if anything. */
  step: SaveStep | null;
  tap: () => Promise<void>;
  saveAnyway: (fix: Fix) => Promise<void>;
  cancel: () => void;
}

export function useTapSave(carId: string): TapSave {
  const [step, setStep] = useState<SaveStep | null>(null);
  const [run] = useSingleRun();

  const save = (fix: Fix): Promise<boolean> => {
    setStep(null);
    return saveAndTell({ carId, place: fix, source: 'tap' });
  };

  const locateAndSave = async (): Promise<unknown> => {
    let fix = freshFix();
    if (!fix) {
      const wait = new AbortController();
      setStep({ name: 'waiting', wait });
      fix = await waitForFix(wait.signal);
      if (wait.signal.aborted) return;
    }
    if (!fix) return setStep({ name: 'no-fix' });
    return isAccurate(fix) ? save(fix) : setStep({ name: 'poor', fix });
  };

  const cancel = (): void => {
    if (step?.name === 'waiting') step.wait.abort();
    setStep(null);
  };

  return { step, tap: () => run(locateAndSave), saveAnyway: (fix) => run(() => save(fix)), cancel };
}
