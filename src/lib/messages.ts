import { ADD_TIME_MIN } from '@/constants/limits';

import type { Alert, AlertAnswer, RunningTimer } from './alert-plan';
import { formatMinutes, formatTime } from './format';
import { toMs } from './records';

export type ActionId = AlertAnswer | 'navigate' | 'undo-save' | 'undo-pickup' | 'save-here';
export type Category = Alert['kind'] | 'plain' | 'saved' | 'picked-up' | 'ask';

/** A notification, in terms that suit both phones and the card inside the app. */
export interface Message {
  id: string;
  category: Category;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** What happened to a notification. `open` is a tap on its body. */
export interface MessageEvent {
  id: string;
  action: ActionId | 'open' | 'delivered';
  data: Record<string, string | undefined>;
  /** Reported at start rather than as it happened. */
  isOpeningTap?: boolean;
}

export const ACTION_LABELS: Record<ActionId, string> = {
  navigate: 'Navigate',
  dismiss: 'Dismiss',
  snooze: 'Snooze',
  'add-time': `Add ${ADD_TIME_MIN} min`,
  stop: 'Stop',
  'undo-save': 'Undo',
  'undo-pickup': 'Undo',
  'save-here': 'Save here',
};

export const CATEGORY_ACTIONS = {
  leave: ['navigate', 'dismiss'],
  warning: ['navigate', 'snooze', 'add-time'],
  expired: ['navigate', 'add-time', 'stop'],
  overdue: ['navigate', 'add-time', 'stop'],
  test: ['stop'],
  plain: [],
  saved: ['undo-save'],
  'picked-up': ['undo-pickup'],
  ask: ['save-here'],
} as const satisfies Record<Category, readonly ActionId[]>;

export const NOT_PAYMENT = 'Adding time here does not pay the meter.';
export const COUNTDOWN_PREFIX = 'countdown/';

// Clock times only, never "in 5 minutes": an alert can arrive late.
function alertText(alert: Alert): [title: string, body: string] {
  if (alert.kind === 'test') return ['Test alarm', 'This is how a parking alarm rings.'];
  const { carName, timer } = alert;
  const end = formatTime(toMs(timer.expiresAt));
  switch (alert.kind) {
    case 'leave': {
      const walk = formatMinutes(Math.ceil((timer.walkS ?? 0) / 60));
      const measured = formatTime(toMs(timer.walkMeasuredAt ?? timer.expiresAt));
      return [
        `Leave now: parking ends at ${end}`,
        `${carName} was a ${walk} walk away when measured at ${measured}.`,
      ];
    }
    case 'warning':
      return [`Parking ends at ${end}`, `Head back to ${carName}. ${NOT_PAYMENT}`];
    case 'expired':
      return [`Parking expired at ${end}`, `Time is up for ${carName}. ${NOT_PAYMENT}`];
    case 'overdue':
      return [`Parking overdue since ${end}`, `${carName} is past its paid time. ${NOT_PAYMENT}`];
  }
}

export function alertMessage(alert: Alert): Message {
  const [title, body] = alertText(alert);
  return {
    id: alert.id,
    category: alert.kind,
    title,
    body,
    data: alert.timer ? { spotId: alert.timer.spotId } : {},
  };
}

export function countdownMessage({ timer, carName }: RunningTimer): Message {
  return {
    id: `${COUNTDOWN_PREFIX}${timer.id}`,
    category: 'plain',
    title: carName,
    body: `Parking ends at ${formatTime(toMs(timer.expiresAt))}`,
    data: { spotId: timer.spotId },
  };
}

export function failureMessage(title: string, body: string): Message {
  return { id: 'notice/failure', category: 'plain', title, body, data: {} };
}
