import { existsSync, rmSync } from 'node:fs';

import {
  createOutputDirectory,
  findCaptures,
  listFiles,
  PROJECT_ROOT,
  readProjectFile,
  runAutolinking,
  runNodeScript,
} from './project';

const dependencyNames = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies);
const nativeDependencyNames = dependencyNames.filter((name) =>
  ['build.gradle', 'build.gradle.kts'].some((file) =>
    existsSync(`${PROJECT_ROOT}/node_modules/${name}/android/${file}`),
  ),
);

let expoModules;
let reactNativeModules;

beforeAll(async () => {
  [{ modules: expoModules }, { dependencies: reactNativeModules }] = await Promise.all([
    runAutolinking('resolve'),
    runAutolinking('react-native-config'),
  ]);
});

test('every dependency with Android code is autolinked', () => {
  const linkedNames = [
    ...expoModules.map(({ packageName }) => packageName),
    ...Object.keys(reactNativeModules),
  ];

  expect(nativeDependencyNames).toContain('react-native-saf-x');
  expect(nativeDependencyNames.filter((name) => !linkedNames.includes(name))).toEqual([]);
});

test('ONNX Runtime registers its React package', () => {
  expect(reactNativeModules['onnxruntime-react-native'].platforms.android.packageInstance).toBe(
    'new OnnxruntimePackage()',
  );
});

test('the local module registers both modules and its intent listener', () => {
  const [project] = expoModules.find(({ packageName }) => packageName === 'pdf-engine').projects;

  expect(project.modules.map(({ classifier }) => classifier)).toEqual([
    'app.sheaf.pdfengine.PdfEngineModule',
    'app.sheaf.pdfengine.FileExchangeModule',
  ]);
  expect(project.packages).toEqual(['app.sheaf.pdfengine.IncomingIntentsPackage']);
});

test("codegen generates the scanner's Java specification", async () => {
  const outputDirectory = createOutputDirectory();
  const script = require.resolve('react-native/scripts/generate-codegen-artifacts.js');

  await runNodeScript(script, ['-p', PROJECT_ROOT, '-t', 'android', '-o', outputDirectory]);
  const generatedFiles = listFiles(outputDirectory);
  rmSync(outputDirectory, { recursive: true });

  expect(generatedFiles).toContainEqual(expect.stringMatching(/NativeDocumentScannerSpec\.java$/));
}, 180_000);

test.each(listFiles('patches'))('%s is applied', (patchName) => {
  const filePatches = readProjectFile('patches', patchName).split(/^(?=diff --git )/m);

  for (const filePatch of filePatches) {
    const [filePath] = findCaptures(filePatch, /^diff --git a\/(\S+)/g);
    if (filePatch.includes('\ndeleted file mode')) {
      expect(existsSync(`${PROJECT_ROOT}/${filePath}`)).toBe(false);
    } else {
      const addedLines = findCaptures(filePatch, /^\+(?!\+\+)(.*)$/gm);
      expect(readProjectFile(filePath).split('\n')).toEqual(expect.arrayContaining(addedLines));
    }
  }
});
