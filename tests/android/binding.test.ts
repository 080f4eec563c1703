import { MODULE_ERROR_CODES } from '@/device/nativeErrors';

import { findCaptures, readProjectFile } from './project';

const MODULE_DIRECTORY = 'modules/pdf-engine';

function readKotlinFile(name) {
  return readProjectFile(MODULE_DIRECTORY, `android/src/main/java/app/sheaf/pdfengine/${name}.kt`);
}

function readBinding(moduleName) {
  return readProjectFile(MODULE_DIRECTORY, `native${moduleName}.ts`);
}

/** Returns `name(parameter, ...)` for each match of a pattern that captures a name and typed parameters. */
function findSignatures(source, pattern) {
  return [...source.matchAll(pattern)]
    .map(([, name, parameters]) => `${name}(${findCaptures(parameters, /(\w+):/g).join(', ')})`)
    .sort();
}

describe.each(['PdfEngine', 'FileExchange'])('%s', (moduleName) => {
  const kotlinSource = readKotlinFile(`${moduleName}Module`);
  const bindingSource = readBinding(moduleName);

  test('the binding requires the name that the module declares', () => {
    expect(kotlinSource).toContain(`Name("${moduleName}")`);
    expect(bindingSource).toContain(`>('${moduleName}')`);
  });

  test('the binding has the same functions and parameters as the module', () => {
    const kotlinSignatures = findSignatures(kotlinSource, /Function\("(\w+)"\) \{(.*?)->/g);

    expect(kotlinSignatures).not.toEqual([]);
    expect(findSignatures(bindingSource, /^ {2}(?!addListener)(\w+)\(([^)]*)\)/gm)).toEqual(
      kotlinSignatures,
    );
  });
});

test('the binding listens to the event that FileExchange sends', () => {
  const [eventName] = findCaptures(readKotlinFile('FileExchangeModule'), /_EVENT = "(\w+)"/g);

  expect(readBinding('FileExchange')).toContain(`eventName: '${eventName}'`);
});

test('the adapters know every error code of the module', () => {
  expect(findCaptures(readKotlinFile('EngineException'), /^ {2}([A-Z]\w+),$/gm)).toEqual(
    MODULE_ERROR_CODES,
  );
});

test('the JVM tests use the PdfBox version of the Android build', () => {
  const [version] = findCaptures(
    readProjectFile(MODULE_DIRECTORY, 'jvm/pom.xml'),
    /<pdfbox\.version>(.+?)</g,
  );

  expect(readProjectFile(MODULE_DIRECTORY, 'android/build.gradle')).toContain(
    `pdfbox-android:${version}'`,
  );
});
