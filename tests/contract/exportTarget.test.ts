import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import { createTestServices, writeTestFile } from '@/tests/support/testServices';

const MIME_TYPE = 'application/pdf';

let exportTarget, path;

beforeEach(async () => {
  const services = await createTestServices();
  exportTarget = services.exportTarget;
  path = writeTestFile(services, Buffer.from('content'), 'Lease.pdf');
});

test('a file leaves under its own base name', async () => {
  expect(await exportTarget.saveFile(path, MIME_TYPE)).toBe('saved');

  const [savedPath] = exportTarget.exports[0].paths;
  expect([basename(savedPath), readFileSync(savedPath, 'utf8')]).toEqual(['Lease.pdf', 'content']);
});

test('a directory name that is taken gets a suffix', async () => {
  await exportTarget.saveFiles([path], 'Pages');
  await exportTarget.saveFiles([path], 'Pages');

  const names = exportTarget.exports.map(({ paths }) => basename(dirname(paths[0])));
  expect(names).toEqual(['Pages', 'Pages (2)']);
});

test('a cancelled dialog saves nothing', async () => {
  exportTarget.setScript('cancelled');

  expect(await exportTarget.saveFile(path, MIME_TYPE)).toBe('cancelled');
  expect(exportTarget.exports).toEqual([]);
});

test('a missing file rejects with ExportFailed', async () => {
  await expect(exportTarget.saveFile(`${path}.missing`, MIME_TYPE)).rejects.toMatchObject({
    code: 'ExportFailed',
  });
});

test.each([0, 501])('sharing %d files rejects with ExportFailed', async (fileCount) => {
  const sharing = exportTarget.shareFiles(Array(fileCount).fill(path), MIME_TYPE);

  await expect(sharing).rejects.toMatchObject({ code: 'ExportFailed' });
});
