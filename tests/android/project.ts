import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const SCRIPT_ENVIRONMENT = {
  ...process.env,
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs a Node script as a developer's shell would, and returns its standard output. */
export async function runNodeScript(script, scriptArguments, workingDirectory = PROJECT_ROOT) {
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...scriptArguments], {
    cwd: workingDirectory,
    env: SCRIPT_ENVIRONMENT,
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function runExpo(expoArguments, workingDirectory = PROJECT_ROOT) {
  return runNodeScript(require.resolve('expo/bin/cli'), expoArguments, workingDirectory);
}

export async function runAutolinking(command) {
  const script = require.resolve('expo/bin/autolinking');
  return JSON.parse(await runNodeScript(script, [command, '--platform', 'android', '--json']));
}

export function createOutputDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'sheaf-android-'));
}

export function readProjectFile(...segments) {
  return readFileSync(path.resolve(PROJECT_ROOT, ...segments), 'utf8');
}

export function listFiles(directory) {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' });
}

/** Returns the first capture group of every match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
