export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
  milliseconds?: number;
}

export function convertToMilliseconds({
  days = 0,
  hours = 0,
  minutes = 0,
  milliseconds = 0,
}: Duration): number {
  return ((days * 24 + hours) * 60 + minutes) * 60_000 + milliseconds;
}

/** Adds elapsed time, so the result does not depend on the time zone of the process. */
export function addDuration(time: Date, duration: Duration): Date {
  return new Date(time.getTime() + convertToMilliseconds(duration));
}
