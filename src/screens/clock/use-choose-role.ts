import type { Role } from '../../model/role';
import { activeRoles } from '../../model/setup';
import { roleLabel } from '../../words/names';
import { useSetup, useWords } from '../app/session';
import { useAsk } from '../parts/ask';

/** An action that asks which role, and hands it on. There is none for someone with a single role. */
export function useChooseRole(onChoose: (role: Role) => unknown): (() => Promise<void>) | undefined {
  const words = useWords();
  const setup = useSetup();
  const ask = useAsk();
  const roles = activeRoles(setup);
  if (roles.length < 2) return undefined;
  return async () => {
    const role = await ask.choose(
      { title: words.t('role.role') },
      roles.map((value) => ({ value, label: roleLabel(value, setup, words) })),
    );
    if (role) await onChoose(role);
  };
}
