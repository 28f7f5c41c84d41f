import { finish, type Steps } from '../../model/steps';

/** Markup that is safe to put in a page as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

export type Content = Html | string | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (typeof content === 'string') return content.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return content ? content.map(render).join('') : '';
}

/** A template in which every plain string is escaped, so that the user's text can only ever be text. */
export const markup = (parts: TemplateStringsArray, ...contents: Content[]): Html =>
  new Html(parts.map((part, index) => part + render(contents[index])).join(''));

export const list = (items: readonly Content[]): Content =>
  items.length > 0 && markup`<ul>${items.map((item) => markup`<li>${item}</li>`)}</ul>`;

export interface TableColumn<Item> {
  heading: string;
  cell: (item: Item) => Content;
  /** Figures align right. */
  figures?: boolean;
  total?: string;
}

/** A table whose heading repeats on each printed page. */
export function* longTable<Item>(columns: readonly TableColumn<Item>[], items: readonly Item[]): Steps<Html> {
  const classOf = ({ figures }: TableColumn<Item>) => (figures ? 'figures' : '');
  const cells = (contentOf: (column: TableColumn<Item>) => Content) =>
    columns.map((column) => markup`<td class="${classOf(column)}">${contentOf(column)}</td>`);
  const headings = columns.map((column) => markup`<th scope="col" class="${classOf(column)}">${column.heading}</th>`);
  const rows = [];
  for (const item of items) {
    rows.push(markup`<tr>${cells(({ cell }) => cell(item))}</tr>`);
    yield rows.length / items.length;
  }
  const totals = columns.some(({ total }) => total) && markup`<tr class="total">${cells(({ total }) => total)}</tr>`;
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows}${totals}</tbody></table>`;
}

export const table = <Item>(columns: readonly TableColumn<Item>[], items: readonly Item[]): Html =>
  finish(longTable(columns, items));
