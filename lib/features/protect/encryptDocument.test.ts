import { readFileSync } from 'node:fs';

import { openDocument } from '@/lib/documents/openDocument';
import { readPageTexts } from '@/tests/support/inspectPdf';
import { getEncryptionRevision, getQpdfProblems } from '@/tests/support/qpdf';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { encryptDocument } from './encryptDocument';

const PASSWORD = 'ten letters';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  ['8 characters', '12345678'],
  ['127 ASCII characters', 'a'.repeat(127)],
  ['128 ASCII characters', 'a'.repeat(128)],
  ['spaces at both ends', '  padded  '],
  ['PDF delimiters', '(a)\\<b>/[c]%'],
  ['precomposed accents and a euro sign', 'crème brûlée €5'],
  ['63 Cyrillic letters', 'я'.repeat(63)],
  ['Cyrillic letters cut between two of them', `1${'я'.repeat(70)}`],
  ['Chinese characters', '这是一个很长的密码'],
  ['Arabic letters around a digit', 'كلمة1السر'],
])('a password with %s opens the copy as typed, here and in qpdf', async (_name, password) => {
  const copy = await encryptDocument(context, await openTextPdf(context), password);

  expect(await openDocument(context, copy, password)).toMatchObject({ pageCount: 1 });
  expect(getQpdfProblems(copy.filePath, password)).toBe('');
});

test('encryptDocument writes a revision 6 copy without a thumbnail', async () => {
  const copy = await encryptDocument(context, await openTextPdf(context), PASSWORD);

  expect(copy).toMatchObject({ isEncrypted: true, thumbnailPath: null });
  expect(getEncryptionRevision(copy.filePath, PASSWORD)).toBe(6);
});

test('encryptDocument leaves the source file unchanged', async () => {
  const source = await openTextPdf(context);
  const expectedBytes = readFileSync(source.path);

  await encryptDocument(context, source, PASSWORD);

  expect(readFileSync(source.path)).toEqual(expectedBytes);
});

test('encryptDocument replaces the password of a protected source', async () => {
  const source = await openTextPdf(context, { password: 'old password' });

  const copy = await encryptDocument(context, source, PASSWORD);

  expect(await readPageTexts(copy.filePath, PASSWORD)).toEqual(['Page 1']);
  await expect(openDocument(context, copy, 'old password')).rejects.toMatchObject({
    code: 'WrongPassword',
  });
});

test('encryptDocument protects a source that has only an owner password', async () => {
  const source = await openTextPdf(context, { password: '' });

  const copy = await encryptDocument(context, source, PASSWORD);

  await expect(openDocument(context, copy, null)).rejects.toMatchObject({ code: 'WrongPassword' });
});

test('encryptDocument refuses a password that the form refuses', async () => {
  const source = await openTextPdf(context);

  await expect(encryptDocument(context, source, 'short')).rejects.toMatchObject({
    code: 'UnsupportedPassword',
  });
});
