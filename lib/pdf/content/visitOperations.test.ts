import { IDLE_CONTROL } from '@/tests/support/rawPdf';

import { visitOperations } from './visitOperations';

async function listOperations(content) {
  const operations = [];
  await visitOperations(content, IDLE_CONTROL, (operator, operands) => {
    operations.push([...operands, operator]);
  });
  return operations;
}

test('tokens need no space beside a delimiter', async () => {
  expect(await listOperations('/F1 12 Tf[(a\\)(b))-.5<4a>]TJ%Q\n0 0 0 RG')).toEqual([
    ['/F1', '12', 'Tf'],
    ['[', '(a\\)(b))', '-.5', '<4a>', ']', 'TJ'],
    ['0', '0', '0', 'RG'],
  ]);
});

test.each([
  ['raw data that looks like its end', '/W 8 /H 1 /BPC 8 /CS /G', ' EI q q '],
  ['compressed data that contains EI', '/W 8 /H 1 /F /Fl', '\x9c EI \x01\xff( q'],
  ['ASCII85 data that contains EI', '/W 8 /H 1 /F /A85', 'a EI q(bcdefghij~>'],
])('an inline image with %s is one operation', async (_name, dictionary, data) => {
  expect(await listOperations(`BI ${dictionary} ID ${data}\nEI Q`)).toEqual([
    [...dictionary.split(' '), 'BI'],
    ['Q'],
  ]);
});
