import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const WARNINGS_EXIT_CODE = 3;

function spawnQpdf(args: string[]) {
  const result = spawnSync('qpdf', args, { maxBuffer: 1024 ** 3 });
  if (result.error) throw result.error;
  return result;
}

/** Returns the standard output. Warnings are tolerated, and errors throw. */
export function runQpdf(args: string[]) {
  const { status, stdout, stderr } = spawnQpdf(args);
  if (status !== 0 && status !== WARNINGS_EXIT_CODE) {
    throw new Error(`qpdf exited with ${status}: ${stderr}`);
  }
  return stdout;
}

/** Returns the warnings and errors of `qpdf --check`: an empty string for a valid file. */
export function getQpdfProblems(path: string, password = '') {
  return spawnQpdf([`--password=${password}`, '--check', path]).stderr.toString();
}

/** Returns the revision of the security handler, or null for a file that is not encrypted. */
export function getEncryptionRevision(path: string, password = '') {
  const output = runQpdf([`--password=${password}`, '--json', '--json-key=encrypt', path]);
  const { encrypted, parameters } = JSON.parse(output.toString()).encrypt;
  return encrypted ? parameters.R : null;
}

/** Returns every object as Latin-1 text with its streams decoded, unreferenced ones included. */
export function dumpPdfObjects(path: string, password = '') {
  const options = ['--decrypt', '--qdf', '--object-streams=disable', '--preserve-unreferenced'];
  return runQpdf([`--password=${password}`, ...options, path, '-']).toString('latin1');
}

/** Rewrites a PDF with the given options, such as `['--linearize']`. */
export function transformWithQpdf(bytes: Uint8Array, options: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'sheaf-qpdf-'));
  try {
    const [inputPath, outputPath] = [join(directory, 'in.pdf'), join(directory, 'out.pdf')];
    writeFileSync(inputPath, bytes);
    runQpdf([...options, inputPath, outputPath]);
    return new Uint8Array(readFileSync(outputPath));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Encrypts with AES-256. An empty `password` gives a file that has only an owner password. */
export function encryptWithQpdf(bytes: Uint8Array, password: string) {
  return transformWithQpdf(bytes, ['--encrypt', password, 'owner password', '256', '--']);
}
