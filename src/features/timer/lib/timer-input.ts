import { Refusal } from '@/lib/refusal';
import { parseCount } from '@/lib/text';
import type { Expiry } from '@/lib/timers';

export interface TimerInput {
  mode: 'duration' | 'end-time';
  hours: string;
  minutes: string;
  /** An instant, fixed when picked, so that a slow confirm cannot roll it to tomorrow. */
  endsAt: number | null;
}

export const durationFields = (minutes: number): Pick<TimerInput, 'hours' | 'minutes'> => ({
  hours: String(Math.floor(minutes / 60)),
  minutes: String(minutes % 60),
});

export function expiryOf(input: TimerInput): Expiry {
  if (input.mode === 'end-time') {
    if (input.endsAt === null) throw new Refusal('Pick the end time printed on the ticket.');
    return { at: input.endsAt };
  }
  const hours = parseCount(input.hours);
  const minutes = parseCount(input.minutes);
  if (hours === null || minutes === null)
    throw new Refusal('Enter hours and minutes as whole numbers, such as 1 and 30.');
  return { minutes: hours * 60 + minutes };
}
