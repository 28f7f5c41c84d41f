import type { Id, Timestamp } from '../model/fields';
import { instantAt, instantOf } from '../model/punch';
import { elapsedMinutes, isPlanned, sharedMinutes, type Shift, type Span } from '../model/shift';

export const hasPassed = ({ end }: Span, now: Timestamp): boolean => instantOf(end) <= instantAt(new Date(now));

export const awaitsConfirming = (shift: Shift, now: Timestamp): boolean => isPlanned(shift) && hasPassed(shift, now);

/** A planned shift that was worked as planned. It enters the log now. */
export const confirmed = (shift: Shift, now: Timestamp): Shift => ({
  ...shift,
  origin: 'confirmed',
  createdAt: now,
  updatedAt: now,
});

/** The plans that a newly logged shift takes the place of: those of its job that it covers for the most part. */
export const plansMetBy = (
  shift: Span & Pick<Shift, 'jobId' | 'origin'> & { id?: Id },
  others: readonly Shift[],
): Shift[] =>
  others
    .filter((other) => !isPlanned(shift) && isPlanned(other) && other.id !== shift.id && other.jobId === shift.jobId)
    .filter((plan) => sharedMinutes(plan, shift) * 2 > elapsedMinutes(plan));
