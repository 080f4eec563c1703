import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { deleteDocuments } from '@/lib/features/library/deleteDocuments';
import { runningJobCountStore } from '@/stores/runningJobs';
import { pressSystemBack, renderTool } from '@/tests/support/renderApp';
import { pasteNewPassword, pressButton } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf, listTitles } from '@/tests/support/testLibrary';

let context;
let lease;

beforeEach(async () => {
  jest.clearAllMocks();
  context = await createTestContext();
  lease = await importTextPdf(context, { title: 'Lease', pageCount: 2 });
});

/** Starts Protect, and returns a function that lets the job run from its encryption to its end. */
async function startPausedJob() {
  const { pdfEngine } = context.services;
  const { encrypt } = pdfEngine;
  let resume;
  jest.spyOn(pdfEngine, 'encrypt').mockImplementation(async (...parameters) => {
    await new Promise((resolve) => (resume = resolve));
    return encrypt(...parameters);
  });
  await renderTool(context, lease, 'protect');
  await pasteNewPassword('ten letters');
  await pressButton('Create protected copy');
  await waitFor(() => expect(resume).toBeDefined());
  return async () => {
    resume();
    await waitFor(() => expect(runningJobCountStore.getState()).toBe(0));
  };
}

describe('a job', () => {
  test('starts once after a double tap', async () => {
    await renderTool(context, lease, 'watermark');
    const button = await screen.findByRole('button', { name: 'Create copy' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Watermark added');
    await waitFor(() => expect(runningJobCountStore.getState()).toBe(0));
    expect(await listTitles(context)).toEqual(['Lease (watermarked)', 'Lease']);
  });

  test('adds nothing when the user leaves its document', async () => {
    const finishJob = await startPausedJob();

    await pressSystemBack();
    await pressSystemBack();
    await screen.findByText('Documents');
    await finishJob();

    expect(await listTitles(context)).toEqual(['Lease']);
    await waitFor(() => expect(context.services.pdfEngine.getOpenHandles()).toEqual([]));
  });

  test('still stores its copy when its source is deleted', async () => {
    const finishJob = await startPausedJob();

    await deleteDocuments(context, [lease]);
    await finishJob();

    await screen.findByText('Password added');
    expect(await listTitles(context)).toEqual(['Lease (protected)']);
  });

  test('offers no retry after a failure that would recur', async () => {
    await renderTool(context, lease, 'watermark');
    await screen.findByRole('button', { name: 'Create copy' });
    context.services.fileStore.deletePath(lease.filePath);

    await pressButton('Create copy');

    await screen.findByText("This document's file is missing");
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('announces its progress to TalkBack', async () => {
    const finishJob = await startPausedJob();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Protecting\. /),
    );
    await finishJob();
  });
});
