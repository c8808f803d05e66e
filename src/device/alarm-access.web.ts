import type { AlarmProblem } from '@/lib/alarm-problems';

export const ALARM_CAVEAT: string = 'In a browser the alarm rings only while this tab is open.';

// The browser's alarm needs no permission, so nothing can block it.
export const hasNotifications = async (): Promise<boolean> => true;
export const requestNotifications = hasNotifications;
export const readAlarmProblems = async (): Promise<AlarmProblem[]> => [];
export const openAlarmRemedy = (): Promise<void> => Promise.resolve();
