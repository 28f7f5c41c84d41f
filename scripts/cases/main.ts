import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runCase } from './run-case';

try {
  const file = process.argv[2];
  if (!file) throw new Error('Usage: npm run -s cases -- FILE');
  const cases: unknown = JSON.parse(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', file))));
  if (!Array.isArray(cases)) throw new Error(`${file} must hold an array of cases.`);
  console.log(JSON.stringify(cases.map(runCase), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
