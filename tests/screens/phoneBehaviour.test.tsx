import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { basename } from 'node:path';
import { AccessibilityInfo, Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { deleteDocuments } from '@/lib/features/library/deleteDocuments';
import { runningJobCountStore } from '@/stores/runningJobs';
import { storeAnnotation } from '@/tests/support/annotationFixtures';
import { createSolidImage } from '@/tests/support/imageFixtures';
import { pressSystemBack, renderApp } from '@/tests/support/renderApp';
import {
  listElementsUnderKeyboard,
  listSmallControls,
  listUnlabelledControls,
  listUnscalableTexts,
} from '@/tests/support/screenAudit';
import { pressButton, pressControl } from '@/tests/support/screenControls';
import { createTestContext, importTextPdf } from '@/tests/support/testLibrary';

jest.mock('expo-haptics');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const PASSWORD = 'ten letters';

let context;
let lease;

beforeEach(async () => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
  context = await createTestContext();
  lease = await importTextPdf(context, { title: 'Lease', pageCount: 2 });
});

async function listTitles() {
  return (await context.repo.documents.listDocuments()).map(({ title }) => title);
}

function renderTool(toolId) {
  return renderApp(context, `/document/${lease.id}/${toolId}`);
}

async function fillPasswords() {
  await userEvent.paste(await screen.findByLabelText('Password'), PASSWORD);
  await userEvent.paste(screen.getByLabelText('Confirm password'), PASSWORD);
}

/** Starts Protect, and returns a function that lets the job run from its encryption to its end. */
async function startPausedJob() {
  const { pdfEngine } = context.services;
  const { encrypt } = pdfEngine;
  let resume;
  jest.spyOn(pdfEngine, 'encrypt').mockImplementation(async (...parameters) => {
    await new Promise((resolve) => (resume = resolve));
    return encrypt(...parameters);
  });
  await renderTool('protect');
  await fillPasswords();
  await pressButton('Create protected copy');
  await waitFor(() => expect(resume).toBeDefined());
  return async () => {
    resume();
    await waitFor(() => expect(runningJobCountStore.getState()).toBe(0));
  };
}

describe('every screen has labels, 48 dp targets, scalable text and room for the keyboard', () => {
  function listViolations() {
    return [
      ...listUnlabelledControls().map((name) => `unlabelled: ${name}`),
      ...listSmallControls().map((name) => `under 48 dp: ${name}`),
      ...listUnscalableTexts().map((name) => `unscalable: ${name}`),
      ...listElementsUnderKeyboard().map((name) => `under the keyboard: ${name}`),
    ];
  }

  test.each([
    ['/', 'Lease'],
    ['/favourites', 'No favourites yet'],
    ['/tools', 'Watermark'],
    ['/settings', 'Theme'],
    ['/privacy', 'Privacy'],
    ['/licences', 'Inter'],
    ['/document/[id]', 'Highlight'],
    ['/document/[id]/ocr', 'Make searchable'],
    ['/document/[id]/sign', 'Place on page'],
    ['/document/[id]/protect', 'Create protected copy'],
    ['/document/[id]/remove-password', 'No password to remove'],
    ['/document/[id]/redact', 'Export redacted copy'],
    ['/document/[id]/watermark', 'Create copy'],
    ['/document/[id]/export', 'Save to device'],
    ['/document/[id]/pages', 'Save copy'],
    ['/document/[id]/compress', 'Size limit'],
  ])('%s', async (route, expectedText) => {
    await renderApp(context, route.replace('[id]', lease.id));

    await screen.findByText(expectedText);

    expect(listViolations()).toEqual([]);
  });

  test('/scan-review', async () => {
    context.services.scanner.setScript([await createSolidImage()]);
    await renderApp(context);

    await pressButton('Scan');

    await screen.findByText('Create PDF');
    expect(listViolations()).toEqual([]);
  });

  test('a sheet with a field', async () => {
    await renderApp(context);

    await pressButton('More options for Lease');
    await pressButton('Rename');

    expect(listViolations()).toEqual([]);
  });
});

describe('a job', () => {
  test('starts once after a double tap', async () => {
    await renderTool('watermark');
    const button = await screen.findByRole('button', { name: 'Create copy' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Watermark added');
    await waitFor(() => expect(runningJobCountStore.getState()).toBe(0));
    expect(await listTitles()).toEqual(['Lease (watermarked)', 'Lease']);
  });

  test('adds nothing when the user leaves its document', async () => {
    const finishJob = await startPausedJob();

    await pressSystemBack();
    await pressSystemBack();
    await screen.findByText('Documents');
    await finishJob();

    expect(await listTitles()).toEqual(['Lease']);
    await waitFor(() => expect(context.services.pdfEngine.getOpenHandles()).toEqual([]));
  });

  test('still stores its copy when its source is deleted', async () => {
    const finishJob = await startPausedJob();

    await deleteDocuments(context, [lease]);
    await finishJob();

    await screen.findByText('Password added');
    expect(await listTitles()).toEqual(['Lease (protected)']);
  });

  test('announces its progress to TalkBack', async () => {
    const finishJob = await startPausedJob();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Protecting\. /),
    );
    await finishJob();
  });
});

describe("a tool's result", () => {
  beforeEach(async () => {
    await renderTool('protect');
    await fillPasswords();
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
    expect(await listTitles()).toEqual(['Lease (protected)']);
  });
});

describe('sharing a document with annotations', () => {
  beforeEach(() => storeAnnotation(context, lease));

  test("from a tool's result offers to export the copy with them", async () => {
    await renderTool('watermark');
    await pressButton('Create copy');

    await pressButton('Share');
    await pressButton('With annotations');

    await screen.findByText('1 highlight');
    expect(screen.getByLabelText('File name')).toHaveDisplayValue('Lease (watermarked)');
  });

  test('in a selection waits for a confirmation', async () => {
    const { exports } = context.services.exportTarget;
    await importTextPdf(context, { title: 'Receipt' });
    await renderApp(context);
    await pressButton('More options for Lease');
    await pressButton('Select');
    await pressControl('checkbox', 'Receipt');

    await pressButton('Share');
    await pressButton('Share anyway');

    await waitFor(() => expect(exports.map(({ paths }) => paths.length)).toEqual([2]));
  });
});

describe('unsaved work', () => {
  test("the header's back button asks, and Keep editing keeps the text", async () => {
    await renderTool('watermark');
    await userEvent.paste(await screen.findByLabelText('Watermark text'), 'For the bank');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Watermark text')).toHaveDisplayValue('For the bank');
  });

  test('Discard completes the navigation', async () => {
    await renderTool('watermark');
    await userEvent.paste(await screen.findByLabelText('Watermark text'), 'For the bank');

    await pressSystemBack();
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('system back asks before it drops an edited title', async () => {
    await renderApp(context);
    await pressButton('More options for Lease');
    await pressButton('Rename');
    await userEvent.paste(screen.getByLabelText('Title'), 'Lease 2027');

    await pressSystemBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lease 2027');
  });
});

describe('haptics', () => {
  test('a choice gives the selection haptic', async () => {
    await renderTool('export');

    await pressControl('radio', 'PNG');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['success', null, 'Watermark added'],
    ['error', 1, 'Not enough storage'],
  ])('the end of a job gives the %s haptic', async (expectedType, freeBytes, expectedText) => {
    await renderTool('watermark');
    context.services.fileStore.setFreeBytes(freeBytes);

    await pressButton('Create copy');

    await screen.findByText(expectedText);
    expect(Haptics.notificationAsync.mock.calls).toEqual([[expectedType]]);
  });
});

test('reduced motion turns off the transitions of screens and sheets', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderApp(context, `/document/${lease.id}`);

  await pressButton('Tools');

  const screens = screen.UNSAFE_getAllByType('RNSScreen');
  const stackAnimations = screens.flatMap(({ props }) => props.stackAnimation ?? []);
  expect(new Set(stackAnimations)).toEqual(new Set(['none']));
  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

describe('a route restored without its in-memory state', () => {
  test('leads back to the library', async () => {
    await renderTool('redact');
    await screen.findByText('Export redacted copy');

    await pressSystemBack();

    expect(await screen.findByText('Documents')).toBeOnTheScreen();
  });

  test('opens a page index outside the document at its last page', async () => {
    await renderApp(context, `/document/${lease.id}?page=99`);

    expect(await screen.findByLabelText('Page 2 of 2. Go to page')).toBeOnTheScreen();
  });
});
