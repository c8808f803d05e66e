import { SECOND } from '@/constants/time';
import * as phone from '@/device/notifications';
import { ALERT_PREFIX, runningTimers, type Alert, type AlertPlan } from '@/lib/alert-plan';
import { alertMessage, COUNTDOWN_PREFIX, countdownMessage } from '@/lib/messages';
import { toMs, type Data } from '@/lib/records';

/** Notifee answers before its table is written. By this time it has been. */
export const SETTLE_MS = SECOND;

/** What this process has given the phone, by id. An empty form means that it must be given again. */
const armed = new Map<string, { form: string; at: number }>();
const removedAt = new Map<string, number>();
let lastCallAt = -Infinity;
let isPrepared = false;

const isRecent = (at: number | undefined): boolean =>
  at !== undefined && Math.abs(Date.now() - at) < SETTLE_MS;

export const isSettling = (): boolean => isRecent(lastCallAt);

export function forgetArmed(): void {
  for (const entry of armed.values()) entry.form = '';
}

async function remove(ids: string[]): Promise<void> {
  for (const [id, at] of removedAt) if (!isRecent(at)) removedAt.delete(id);
  if (ids.length === 0) return;
  lastCallAt = Date.now();
  await phone.removeNotifications(ids);
  for (const id of ids) {
    armed.delete(id);
    removedAt.set(id, Date.now());
  }
}

async function give(id: string, form: string, call: () => Promise<void>): Promise<void> {
  if (armed.get(id)?.form === form) return;
  lastCallAt = Date.now();
  // A cancellation still on its way to the table would delete the new row. The next pass creates it.
  if (isRecent(removedAt.get(id))) return;
  await call();
  armed.set(id, { form, at: Date.now() });
}

async function arm(alert: Alert, exact: boolean, pending: string[]): Promise<boolean> {
  if (alert.at <= Date.now()) return true;
  const entry = armed.get(alert.id);
  const vanished = !!entry?.form && !isRecent(entry.at) && !pending.includes(alert.id);
  if (vanished) entry.form = '';
  const message = alertMessage(alert);
  return give(alert.id, `${exact} ${message.title} ${message.body}`, () =>
    phone.scheduleAlarm(message, alert.at, exact),
  ).then(
    () => !vanished,
    () => alert.at <= Date.now(),
  );
}

/** Returns whether the phone holds every upcoming alert. Calls go one at a time, as notifee needs. */
export async function matchPhone(data: Data, { upcoming, due }: AlertPlan, exact: boolean): Promise<boolean> {
  if (!isPrepared) await phone.prepareNotifications();
  isPrepared = true;
  const pending = await phone.pendingIds();
  const shown = await phone.shownIds();

  const counting = phone.HAS_COUNTDOWN
    ? runningTimers(data).filter(({ timer }) => toMs(timer.expiresAt) > Date.now())
    : [];
  const isOutdated = (alert: Alert): boolean =>
    due.some((later) => later.timer === alert.timer && later.at > alert.at && shown.includes(later.id));
  const wanted = new Set(
    [...upcoming, ...due.filter((alert) => !isOutdated(alert)), ...counting.map(countdownMessage)].map(
      ({ id }) => id,
    ),
  );
  const isStale = (id: string): boolean =>
    (id.startsWith(ALERT_PREFIX) || id.startsWith(COUNTDOWN_PREFIX)) && !wanted.has(id);

  let complete = await remove([...new Set([...pending, ...shown, ...armed.keys()])].filter(isStale)).then(
    () => true,
    () => false,
  );
  for (const alert of upcoming) complete = (await arm(alert, exact, pending)) && complete;
  for (const running of counting) {
    const message = countdownMessage(running);
    const show = (): Promise<void> => phone.showCountdown(message, toMs(running.timer.expiresAt));
    // The countdown is a courtesy: the alarm rings without it.
    await give(message.id, message.title + message.body, show).catch(() => undefined);
  }
  return complete;
}
