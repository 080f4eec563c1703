import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createOutputDirectory, readProjectFile, runExpo } from './project';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = createOutputDirectory();
let bundlePath;
let sourcePaths;
let assetNames;

beforeAll(async () => {
  const options = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  // Gradle does not minify a bundle that Hermes compiles.
  await runExpo(['export', '--platform', 'android', '--no-minify', ...options]);
  const metadata = JSON.parse(readProjectFile(outputDirectory, 'metadata.json'));
  bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
  sourcePaths = JSON.parse(readProjectFile(`${bundlePath}.map`)).sources;
  const assets = Object.values(JSON.parse(readProjectFile(outputDirectory, 'assetmap.json')));
  assetNames = assets.map(({ name, type }) => `${name}.${type}`).sort();
}, 600_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Returns the first capture group of `pattern` for each source path that matches, sorted. */
function listSourceMatches(pattern) {
  return sourcePaths.flatMap((source) => pattern.exec(source)?.[1] ?? []).sort();
}

test('the release bundle compiles to Hermes bytecode', () => {
  expect(readFileSync(bundlePath).subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
});

test('the release bundle holds the device services and the routes', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['/device/createDeviceServices.ts', '/app/_layout.tsx']),
  );
});

test('the release bundle holds no development tooling', () => {
  const toolingPattern = /^\/(dev|tests|benchmarks|scripts)\/|\.test\.tsx?$/;

  expect(sourcePaths.filter((source) => toolingPattern.test(source))).toEqual([]);
});

test("the release bundle holds no stand-in's library", () => {
  const standInPattern =
    /\/(@embedpdf|@sqlite\.org|canvaskit-wasm|onnxruntime-web|react-native-web)\//;

  expect(sourcePaths.filter((source) => standInPattern.test(source))).toEqual([]);
});

test('the release holds only the font weights and the icon set in use', () => {
  expect(assetNames.filter((name) => name.endsWith('.ttf'))).toEqual([
    'Caveat_400Regular.ttf',
    'DancingScript_400Regular.ttf',
    'GreatVibes_400Regular.ttf',
    'Inter_400Regular.ttf',
    'Inter_500Medium.ttf',
    'Inter_600SemiBold.ttf',
    'Inter_700Bold.ttf',
    'MaterialCommunityIcons.ttf',
  ]);
});

test("the release bundle holds nothing of the router's Material Symbols", () => {
  expect(listSourceMatches(/\/(expo-symbols|material-symbols)\//)).toEqual([]);
});

test('the release bundle holds one locale of date-fns, and not its index of every function', () => {
  expect(listSourceMatches(/\/date-fns\/(index|locale\/[^/]+)\.c?js$/)).toEqual(['locale/en-US']);
});

test('the release holds the OCR models', () => {
  expect(assetNames.filter((name) => name.endsWith('.onnx'))).toEqual([
    'quality-tiles.onnx',
    'text-detector.onnx',
    'text-recognizer.onnx',
  ]);
});
