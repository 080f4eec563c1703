import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMitText, readLicenceText, type Licence } from './licenceText';

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Lists the source files of the Android release bundle. */
function listBundleSources(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sheaf-licences-'));
  try {
    const options = ['--platform', 'android', '--source-maps', '--no-bytecode', '--no-minify'];
    execFileSync('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory], {
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readPackageLicence(directory: string): Licence {
  const { name, license: type, author = `the ${name} authors` } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  if (fileName) return { name, type, text: readLicenceText(join(directory, fileName)) };
  if (type !== 'MIT')
    throw new Error(`${directory} has no licence file, and its licence is ${type}`);
  const authorName = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
  return { name, type, text: createMitText(`Copyright (c) ${authorName}`) };
}

/** The packages in the bundle, and the direct dependencies, which may have only native code. */
export function listPackageLicences(): Licence[] {
  const directories = new Set([
    ...Object.keys(readManifest('.').dependencies).map((name) => `node_modules/${name}`),
    ...listBundleSources().flatMap(
      (path) => path.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? [],
    ),
  ]);
  const licenceByName = new Map(
    [...directories].map(readPackageLicence).map((licence) => [licence.name, licence]),
  );
  return [...licenceByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}
