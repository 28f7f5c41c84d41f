import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const OUTPUT = 'dist/phone';
const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface Metadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

const read = (path: string) => readFileSync(join(OUTPUT, path));
const readJson = (path: string): unknown => JSON.parse(read(path).toString());
const megabytes = (bytes: Uint8Array) => `${(bytes.length / 1e6).toFixed(2)} MB`;

/** Prints a bundle's size, and returns what is wrong with it. */
function inspect(platform: Platform): string[] {
  const { bundle, assets } = (readJson('metadata.json') as Metadata).fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  const files = sources.map((source) => source.replace(/^\//, ''));
  const fonts = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf');

  const code = read(bundle);
  const assetBytes = Buffer.concat(assets.map(({ path }) => read(path)));
  console.log(
    `${platform}: ${megabytes(code)} of JavaScript (${megabytes(gzipSync(code))} gzipped), ${megabytes(assetBytes)} of assets`,
  );

  const problems = files.filter((file) => /^(dev|tests|scripts)\//.test(file)).map((file) => `holds ${file}`);
  // Were the map to name files some other way, the search above would find nothing and prove nothing.
  if (!files.includes('phone/index.tsx')) problems.push('has a source map that does not name phone/index.tsx');
  if (fonts.length > 1) problems.push(`holds ${fonts.length} fonts, and the app uses one icon family`);
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}

// Hermes's bytecode compiler does not run on Arm Linux.
const options = `--no-bytecode --source-maps --output-dir ${OUTPUT} --platform ${PLATFORMS.join(' --platform ')}`;
execSync(`npm run expo -- export ${options}`, { stdio: 'inherit' });

for (const problem of PLATFORMS.flatMap(inspect)) {
  console.error(problem);
  process.exitCode = 1;
}
