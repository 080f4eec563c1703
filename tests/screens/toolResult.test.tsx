import { screen } from '@testing-library/react-native';
import { basename } from 'node:path';

import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { renderTool } from '@/tests/support/renderApp';
import { pasteNewPassword, pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf, listTitles } from '@/tests/support/testLibrary';

let context;
let lease;

beforeEach(async () => {
  context = await createTestContext();
  lease = await importTextPdf(context, { title: 'Lease', pageCount: 2 });
});

describe("a tool's result", () => {
  beforeEach(async () => {
    await renderTool(context, lease, 'protect');
    await pasteNewPassword('ten letters');
    await pressButton('Create protected copy');
    await screen.findByText('Password added');
  });

  test('saves the copy to the device', async () => {
    await pressButton('Save to device');

    await screen.findByText('Saved to your device');
    const [{ destination, paths }] = context.services.exportTarget.exports;
    expect([destination, basename(paths[0])]).toEqual(['save', 'Lease (protected).pdf']);
  });

  test('deletes the unprotected ancestor after a confirmation', async () => {
    await pressButton('Delete unprotected version');
    await pressButton('Delete');

    await screen.findByText('1 document deleted');
    expect(await listTitles(context)).toEqual(['Lease (protected)']);
  });
});

test('sharing a copy with annotations offers to export it with them', async () => {
  await storeAnnotation(context, lease);
  await renderTool(context, lease, 'watermark');
  await pressButton('Create copy');

  await pressButton('Share');
  await pressButton('With annotations');

  await screen.findByText('1 highlight');
  expect(screen.getByLabelText('File name')).toHaveDisplayValue('Lease (watermarked)');
});
