import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import { openDocument } from '@/lib/documents/openDocument';
import { createTestContext, openTextPdf } from '@/tests/support/testLibrary';

import { deleteDocuments } from './deleteDocuments';
import { listExposedAncestors } from './listExposedAncestors';

const skipEdit = async () => {};

test('listExposedAncestors finds the original behind a deleted intermediate copy', async () => {
  const context = await createTestContext();
  const original = await openTextPdf(context);
  const signedCopy = await createDerivedDocument(context, original, 'sign', skipEdit);
  const signedSource = await openDocument(context, signedCopy, null);
  const redactedCopy = await createDerivedDocument(context, signedSource, 'redact', skipEdit);

  await deleteDocuments(context, [signedCopy]);

  expect(await listExposedAncestors(context, redactedCopy)).toEqual([original.document]);
});

test('listExposedAncestors leaves out the protected source of a protected copy', async () => {
  const context = await createTestContext();
  const source = await openTextPdf(context, { password: 'old password' });

  const copy = await createDerivedDocument(context, source, 'encrypt', null, {
    outputPassword: 'new password',
  });

  expect(await listExposedAncestors(context, copy)).toEqual([]);
});
