import { createScriptedIncomingFiles } from '@/dev/common/scriptedIncomingFiles';

const FILES = [{ uri: 'content://1', name: 'a.pdf', sizeBytes: 1, mimeType: 'application/pdf' }];

test('the launch intent reaches the first subscriber only', () => {
  const incomingFiles = createScriptedIncomingFiles();
  const intents = [];
  incomingFiles.sendFiles(FILES);

  const unsubscribe = incomingFiles.subscribe((files) => intents.push(files));
  unsubscribe();
  incomingFiles.subscribe((files) => intents.push(files));

  expect(intents).toEqual([FILES]);
});

test('a subscriber receives intents until it unsubscribes', () => {
  const incomingFiles = createScriptedIncomingFiles();
  const intents = [];
  const unsubscribe = incomingFiles.subscribe((files) => intents.push(files));

  incomingFiles.sendFiles(FILES);
  unsubscribe();
  incomingFiles.sendFiles(FILES);

  expect(intents).toEqual([FILES]);
});
