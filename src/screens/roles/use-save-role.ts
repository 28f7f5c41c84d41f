import type { Role } from '../../model/role';
import { jobOf } from '../../model/setup';
import { isPlanned } from '../../model/shift';
import { useWords } from '../app/session';
import { useBooks } from '../data/use-live';
import { useSave } from '../data/use-save';
import type { Task } from '../data/use-work';
import { useMayChange } from '../editor/use-checked-periods';
import { useConfirmRate } from '../forms/use-confirm-rate';
import { useAsk } from '../parts/ask';
import { loadRaise } from './load-raise';

/** Saves a role. A change of pay that reaches logged shifts shows what it comes to, then reprices them in the same write. */
export function useSaveRole(saved: Role | undefined, task: Task): (role: Role) => Promise<boolean> {
  const words = useWords();
  const { t } = words;
  const books = useBooks();
  const ask = useAsk();
  const save = useSave();
  const mayChange = useMayChange();
  const confirmRate = useConfirmRate();

  return async (role) => {
    const newRate = role.pay.find(({ rate }) => !saved?.pay.some((old) => old.rate === rate))?.rate;
    if (newRate && !(await confirmRate(newRate))) return false;
    if (!saved || saved.pay === role.pay) return save({ put: { roles: [role] } });

    const raise = await task.run((onProgress) => loadRaise(books, saved, role, onProgress));
    if (!raise) return false;
    const planned = raise.shifts.filter(isPlanned);
    const { shifts, otherPay } = raise;
    const count = shifts.length + otherPay.length - planned.length;
    const amount = words.money(raise.backPay.abs(), jobOf(books.setup, role).currency);
    const reprice =
      count > 0 &&
      (await ask.choose(
        {
          title: t('raise.title', { count }),
          text: [t(raise.backPay.lt(0) ? 'raise.lower' : 'raise.backPay', { amount }), t('raise.typedStay')],
          cancel: t('common.goBack'),
        },
        [
          { value: true, label: t('raise.reprice', { count }), kind: 'primary' },
          { value: false, label: t('raise.keep') },
        ],
      ));
    if (reprice === undefined || (reprice && !(await mayChange([...shifts, ...otherPay])))) return false;

    const changes = { put: { roles: [role], ...(reprice ? { shifts, otherPay } : { shifts: planned }) } };
    const done = reprice ? t('raise.done', { count }) : undefined;
    return (await task.run((onProgress) => save(changes, { done, onProgress }))) ?? false;
  };
}
