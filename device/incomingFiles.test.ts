import { setImmediate as waitForTask } from 'node:timers/promises';

import { nativeFileExchange } from '@/modules/pdf-engine/nativeFileExchange';

import { createIncomingFiles } from './incomingFiles';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

const FILES = [
  { uri: 'content://mail/1', name: 'a.pdf', sizeBytes: 9, mimeType: 'application/pdf' },
];

let sendIntent;
let receivedIntents;

function recordIntent(files) {
  receivedIntents.push(files);
}

beforeEach(() => {
  const nativeQueue = [];
  const listeners = new Set();
  nativeFileExchange.takeIncomingFiles = async () => nativeQueue.splice(0);
  nativeFileExchange.addListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  sendIntent = (files) => {
    nativeQueue.push(files);
    listeners.forEach((listener) => listener());
  };
  receivedIntents = [];
});

test('the intent that started the app is delivered once', async () => {
  sendIntent(FILES);

  createIncomingFiles().subscribe(recordIntent);
  await waitForTask();

  expect(receivedIntents).toEqual([FILES]);
});

test('each intent that reaches the running app is delivered once', async () => {
  createIncomingFiles().subscribe(recordIntent);

  sendIntent(FILES);
  sendIntent(FILES);
  await waitForTask();

  expect(receivedIntents).toEqual([FILES, FILES]);
});

test('an intent whose subscriber has left goes to the next subscriber', async () => {
  const incomingFiles = createIncomingFiles();
  sendIntent(FILES);
  const unsubscribe = incomingFiles.subscribe(() => undefined);
  unsubscribe();
  await waitForTask();

  incomingFiles.subscribe(recordIntent);
  await waitForTask();

  expect(receivedIntents).toEqual([FILES]);
});
