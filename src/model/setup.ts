import type { Differential } from './differential';
import type { Id, Timestamp } from './fields';
import type { Goal } from './goal';
import { newJob, type Job } from './job';
import { compareText } from './lists';
import type { Log } from './log';
import type { Currency } from './money';
import type { Records } from './records';
import type { Role } from './role';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** The few records that every screen needs, which stay in memory. */
export interface Setup {
  settings: Settings;
  /** Oldest first. */
  jobs: readonly Job[];
  /** The one that Period, Tools and Settings show. */
  job: Job;
  /** Oldest first. */
  roles: readonly Role[];
  differentials: readonly Differential[];
  goals: readonly Goal[];
}

/** Dated records of every job, loaded some weeks at a time. */
export type Entries = Pick<Records, 'shifts' | 'otherPay'>;

/** Gives new records their id and the time of their making. */
export interface Stamper {
  newId: () => Id;
  now: Timestamp;
}

const oldestFirst = <Item extends { id: Id; createdAt: Timestamp }>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));

/** A job whose own record is unreadable gets the basic rules, so that its shifts still show. */
export function setupFrom(stored: Pick<Records, Exclude<keyof Setup, 'job'>>, currency: Currency): Setup {
  const standIn = (id: Id) => newJob({ id, currency, createdAt: '2024-01-01T00:00:00.000Z' });
  const lost = new Set(
    stored.roles.map(({ jobId }) => jobId).filter((id) => !stored.jobs.some((job) => job.id === id)),
  );
  const [first = standIn('job'), ...others] = oldestFirst([...stored.jobs, ...[...lost].map(standIn)]);
  const settings = stored.settings[0] ?? DEFAULT_SETTINGS;
  return {
    settings,
    jobs: [first, ...others],
    job: others.find(({ id }) => id === settings.currentJobId) ?? first,
    roles: oldestFirst(stored.roles),
    differentials: [...stored.differentials].sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase())),
    goals: stored.goals,
  };
}

export const ofJob = <Item extends { jobId: Id }>(items: readonly Item[], job: Pick<Job, 'id'>): Item[] =>
  items.filter(({ jobId }) => jobId === job.id);

export const jobOf = (setup: Setup, { jobId }: { jobId: Id }): Job =>
  setup.jobs.find(({ id }) => id === jobId) ?? setup.job;

/** Nothing when the role's record is unreadable. */
export const roleOf = (setup: Pick<Setup, 'roles'>, { roleId }: { roleId: Id | null }): Role | undefined =>
  setup.roles.find(({ id }) => id === roleId);

/** The roles that a new shift can have. */
export const activeRoles = (setup: Setup): Role[] =>
  setup.roles.filter((role) => !role.archived && !jobOf(setup, role).archived);

export const logOf = (job: Job, { differentials }: Setup, { shifts, otherPay }: Entries): Log => ({
  job,
  differentials: ofJob(differentials, job),
  shifts: ofJob(shifts, job),
  otherPay: ofJob(otherPay, job),
});

function replacing<Item extends { id: Id }>(saved: readonly Item[], changed: readonly Item[] = []): Item[] {
  const ids = new Set(changed.map(({ id }) => id));
  return [...saved.filter(({ id }) => !ids.has(id)), ...changed];
}

/** The entries, with these in place of their saved selves. */
export const withEntries = (saved: Entries, changed: Partial<Entries>): Entries => ({
  shifts: replacing(saved.shifts, changed.shifts),
  otherPay: replacing(saved.otherPay, changed.otherPay),
});
