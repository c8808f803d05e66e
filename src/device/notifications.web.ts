import type { Message, MessageEvent } from '@/lib/messages';

// A browser has no alarm service. The card inside the app is the alert, and this gives it a sound.
const BEEPS = 6;
const pending = new Map<string, ReturnType<typeof setTimeout>>();

export const PENDING_LIMIT = Infinity;
export const HAS_COUNTDOWN = false;

function beep(): void {
  const audio = new AudioContext();
  for (let index = 0; index < BEEPS; index++) {
    const tone = new OscillatorNode(audio, { frequency: index % 2 ? 660 : 880 });
    tone.connect(new GainNode(audio, { gain: 0.3 })).connect(audio.destination);
    tone.start(index * 0.4);
    tone.stop(index * 0.4 + 0.25);
  }
  setTimeout(() => void audio.close(), BEEPS * 500);
}

export async function scheduleAlarm({ id }: Message, at: number): Promise<void> {
  clearTimeout(pending.get(id));
  const ring = (): void => {
    pending.delete(id);
    beep();
  };
  pending.set(id, setTimeout(ring, at - Date.now()));
}

export const pendingIds = async (): Promise<string[]> => [...pending.keys()];

export async function removeNotifications(ids: string[]): Promise<void> {
  for (const id of ids) {
    clearTimeout(pending.get(id));
    pending.delete(id);
  }
}

const nothingToDo = (): Promise<void> => Promise.resolve();

export const prepareNotifications = nothingToDo;
export const showCountdown = nothingToDo;
export const showNotice = nothingToDo;
export const onMessageEvent = nothingToDo;
export const shownIds = async (): Promise<string[]> => [];
export const openingTap = async (): Promise<MessageEvent | null> => null;
