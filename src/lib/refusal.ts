/** An error whose message is written for the driver. */
export class Refusal extends Error {
  canRetry = false;
}

export class WriteFailed extends Refusal {
  canRetry = true;

  constructor() {
    super('Not saved: the device could not write to its storage.');
  }
}

export class StorageFull extends Refusal {
  constructor() {
    super('Storage is full, so this was not saved. Clear old history to make room.');
  }
}

export function explain(error: unknown): string {
  return error instanceof Refusal ? error.message : 'That did not work.';
}

/** A rule's answer, or the reason it refuses, for forms that show either as the driver types. */
export function tryRule<T>(rule: () => T): { value: T; refusal: null } | { value: null; refusal: string } {
  try {
    return { value: rule(), refusal: null };
  } catch (error) {
    return { value: null, refusal: explain(error) };
  }
}
