import { readPageTexts } from '@/tests/support/inspectPdf';
import { getEncryptionRevision } from '@/tests/support/qpdf';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { removePassword } from './removePassword';

test('removePassword writes an unencrypted copy', async () => {
  const context = await createTestContext();
  const source = await openTextPdf(context, { title: 'Payslip', password: 'ten letters' });

  const copy = await removePassword(context, source);

  expect(copy).toMatchObject({ title: 'Payslip (unlocked)', isEncrypted: false });
  expect(getEncryptionRevision(copy.filePath)).toBeNull();
  expect(await readPageTexts(copy.filePath)).toEqual(['Page 1']);
});
