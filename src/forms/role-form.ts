import { object } from 'yup';
import { changeTerms, termsOn } from '../model/dated';
import { newRole, nextRoleColour, type Role, type RolePay } from '../model/role';
import { ofJob, type Setup, type Stamper } from '../model/setup';
import { changedFields } from './changed-fields';
import { fieldsFor, type Reader } from './fields';
import { fromWhenFields, fromWhenText, type FromWhenText } from './from-when';
import { parse, type Parsed } from './parse';

export interface RoleText extends FromWhenText {
  name: string;
  rate: string;
  tipCredit: string;
  colour: string;
}

function payText(role: Role | undefined, { words, today }: Reader) {
  const pay = role && termsOn(role.pay, today);
  return { rate: words.typedNumber(pay?.rate ?? null), tipCredit: words.typedNumber(pay?.tipCredit ?? null) };
}

export const roleText = (role: Role | undefined, setup: Setup, reader: Reader): RoleText => ({
  name: role?.name ?? '',
  colour: role?.colour ?? nextRoleColour(setup.roles),
  ...payText(role, reader),
  ...fromWhenText(null, reader),
});

/** Whether the form changes a saved role's pay: it holds other figures, or gives the same ones another start. */
export function changesPay(text: RoleText, saved: Role | undefined, reader: Reader): boolean {
  const { rate, tipCredit } = payText(saved, reader);
  return saved !== undefined && (text.rate !== rate || text.tipCredit !== tipCredit || text.applies !== null);
}

export function readRole(
  text: RoleText,
  saved: Role | undefined,
  setup: Setup,
  stamper: Stamper,
  reader: Reader,
): Parsed<Role> {
  const field = fieldsFor(reader);
  const jobId = saved?.jobId ?? setup.job.id;
  const isChange = changesPay(text, saved, reader);
  const schema = object({
    name: field.name(ofJob(setup.roles, { id: jobId }).filter((role) => !role.archived && role.id !== saved?.id)),
    rate: field.rate(),
    tipCredit: field.rate().nullable(),
    ...fromWhenFields(text, reader, isChange),
  });
  return parse(schema, text, ({ name, rate, tipCredit, from }): Role => {
    const { colour } = text;
    if (saved)
      return {
        ...saved,
        name,
        colour,
        pay: isChange
          ? changeTerms(saved.pay, changedFields<RolePay>(termsOn(saved.pay, reader.today), { rate, tipCredit }), from)
          : saved.pay,
      };
    return newRole({ id: stamper.newId(), jobId, name, colour, createdAt: stamper.now }, { rate, tipCredit });
  });
}
