import { buildSync } from 'esbuild';

/** Returns the files and packages that the entry and the routes import, directly or not, without `import()`. */
function listEagerModules() {
  const { metafile } = buildSync({
    entryPoints: ['index.ts', 'app/**/*.tsx'],
    bundle: true,
    packages: 'external',
    loader: { '.onnx': 'empty', '.png': 'empty' },
    outdir: 'dist',
    write: false,
    metafile: true,
    logLevel: 'error',
  });
  const modules = new Set(
    Object.values(metafile.outputs).flatMap((output) => output.entryPoint ?? []),
  );
  // The loop also visits the modules that it adds.
  for (const path of modules) {
    for (const dependency of metafile.inputs[path]?.imports ?? []) {
      // An import that names only types is listed as external, under its alias.
      if (dependency.kind === 'import-statement' && !dependency.path.startsWith('@/'))
        modules.add(dependency.path);
    }
  }
  return [...modules];
}

test('the screens load with the library, but without PDF editing and OCR', () => {
  const modules = listEagerModules();

  expect(modules).toContain('lib/storage/repo.ts');
  expect(modules).not.toContain('pdf-lib');
  expect(modules).not.toContain('onnxruntime-react-native');
  expect(modules).not.toContain('lib/ocr/models.ts');
});
