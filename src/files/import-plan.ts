import { shiftIn } from '../logging/copy';
import { plansMetBy } from '../logging/plans';
import { isSameName, type Id } from '../model/fields';
import type { Job } from '../model/job';
import { addUp, groupBy } from '../model/lists';
import { exact, type Decimal } from '../model/money';
import { punchDate } from '../model/punch';
import { rangeOver } from '../model/range';
import type { Changes } from '../model/records';
import { newRole, type Role } from '../model/role';
import { ofJob, type Setup, type Stamper } from '../model/setup';
import { isPlanned, type Shift } from '../model/shift';
import type { Steps } from '../model/steps';
import { overlapFinder } from '../pay/overlaps';
import type { ReadShift } from './timesheet/reading';

/** Where some of a file's rows go: to a saved role, or else to a new one with this name and rate. */
export interface Destination {
  jobId: Id;
  roleId: Id | null;
  name: string;
  rate: Decimal | null;
}

/** The rows that share an employer and a role in the file. */
export interface RowGroup {
  key: string;
  shifts: [ReadShift, ...ReadShift[]];
  destination: Destination;
}

/** The role of that name. Rows with no name go to the job's first role. */
export function destinationIn(job: Job, shifts: RowGroup['shifts'], setup: Setup): Destination {
  const [{ role: name }] = shifts;
  const roles = ofJob(setup.roles, job).sort((a, b) => Number(a.archived) - Number(b.archived));
  const rate = shifts.findLast((shift) => shift.rate !== null)?.rate ?? null;
  // A name with no rate, such as a calendar's "Work", most likely means the only role that there is.
  const role =
    roles.find((each) => isSameName(each.name, name)) ??
    (name === '' || (rate === null && roles.length === 1) ? roles[0] : undefined);
  return { jobId: job.id, roleId: role?.id ?? null, name, rate };
}

export const groupsOf = (shifts: readonly ReadShift[], setup: Setup): RowGroup[] =>
  [...groupBy(shifts, ({ job, role }) => `${job}\n${role}`.toLowerCase())].map(([key, own]) => {
    const named = setup.jobs.find(
      ({ name }) => name && [own[0].job, own[0].role].some((given) => isSameName(name, given)),
    );
    return { key, shifts: own, destination: destinationIn(named ?? setup.job, own, setup) };
  });

/** The rows that overlap a saved shift. A plan does not hold back a record of real work, and gives way to it. */
export function overlapsOf(rows: readonly { row: ReadShift; jobId: Id }[], saved: readonly Shift[]) {
  const nearTo = overlapFinder(saved);
  const found = { overlapping: [] as ReadShift[], plans: [] as Shift[] };
  for (const { row, jobId } of rows) {
    const near = nearTo(row);
    if (near.some((shift) => isPlanned(row) || !isPlanned(shift))) found.overlapping.push(row);
    else if (near.length > 0) found.plans.push(...plansMetBy({ ...row, jobId }, near));
  }
  return found;
}

/** The one write that an import is. Nothing if no row is left, or a new role still lacks its name or its rate. */
export function* importChanges(
  groups: readonly RowGroup[],
  { leftOut, fileName, fileRates }: { leftOut: ReadonlySet<ReadShift>; fileName: string; fileRates: boolean },
  setup: Setup,
  { newId, now }: Stamper,
): Steps<Changes | undefined> {
  const total = addUp(groups, (group) => group.shifts.length);
  const id = newId();
  const roles: Role[] = [];
  const shifts: Shift[] = [];

  function roleFor({ jobId, roleId, name, rate }: Destination): Role | undefined {
    const known = [...setup.roles, ...roles];
    const found = known.find((role) =>
      roleId ? role.id === roleId : role.jobId === jobId && !role.archived && isSameName(role.name, name),
    );
    if (found || !name || !rate) return found;
    roles.push(newRole({ id: newId(), jobId, name, createdAt: now }, { rate, tipCredit: null }, known));
    return roles.at(-1);
  }

  for (const group of groups) {
    const rows = group.shifts.filter((row) => !leftOut.has(row));
    if (rows.length === 0) continue;
    const role = roleFor(group.destination);
    if (!role) return undefined;
    for (const row of rows) {
      const shift = shiftIn(role, row, { newId, now });
      const rate = (fileRates ? row.rate : null) ?? shift.rate;
      shifts.push({
        ...shift,
        rate,
        rateTyped: !exact(rate).equals(exact(shift.rate)),
        note: row.note,
        origin: row.origin,
        importId: id,
      });
      yield shifts.length / total;
    }
  }
  const range = rangeOver(shifts.map(({ start }) => punchDate(start)));
  const batch = range && {
    id,
    fileName,
    ...range,
    shiftCount: shifts.length,
    roleIds: roles.map((role) => role.id),
    createdAt: now,
  };
  return batch && { put: { roles, shifts, imports: [batch] } };
}
