import { firstValueFrom } from 'rxjs';
import { addDays, type IsoDate } from '../../model/calendar';
import type { Id } from '../../model/fields';
import type { Shift } from '../../model/shift';
import type { Store } from '../../store/store';

const DAYS_REMEMBERED = 366;

/** The shift whose times a new one in this role starts with. */
export async function lastShiftIn(roleId: Id, store: Store, today: IsoDate): Promise<Shift | undefined> {
  const range = { from: addDays(today, -DAYS_REMEMBERED), to: today };
  const [last] = await firstValueFrom(store.within('shifts', range, { order: 'desc', limit: 1, where: { roleId } }));
  return last;
}
