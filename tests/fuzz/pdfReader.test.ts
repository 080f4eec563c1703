import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { deflateSync } from 'node:zlib';

import fc from 'fast-check';

import { requirePackage } from '@/dev/node/requirePackage';
import { registerCleanup } from '@/tests/support/cleanup';
import { createTextPdf } from '@/tests/support/pdfFixtures';
import { transformWithQpdf } from '@/tests/support/qpdf';
import { appendRevision, createRawPdf, formatStream, toBytes } from '@/tests/support/rawPdf';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const FILE_COUNT = Number(process.env.FUZZ_FILE_COUNT ?? 1500);
const HEAP_LIMIT_MB = 128;
const MUTATION_TOKENS = '[ ] << >> ( ) < % / - -1 0 .5 99999999 null stream R'
  .split(' ')
  .concat('2 0 R', '3 0 R');

async function createSeedFiles() {
  const textPdf = await createTextPdf({ pageCount: 2 });
  const predictedFlate = '/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns 3/Colors 1>>';
  const rawPdf = createRawPdf({
    pages: ['/Contents[3 0 R 4 0 R 5 0 R 6 0 R]/Resources<</XObject<</Form 7 0 R>>>>/Rotate 90'],
    catalog: '/AcroForm<</Fields[<</Kids[1 0 R]>>]>>',
    objects: {
      3: formatStream('q 9 0 0 9 0 0 cm /Form Do BI /W 2 /H 1 /BPC 8 ID ab EI (text) Tj Q'),
      4: formatStream(deflateSync('\x02q Q'), predictedFlate),
      5: formatStream('800B6050220C0C8501>', '/Filter[/ASCIIHexDecode/LZWDecode]'),
      6: formatStream('!X&N(~>', '/Filter[/ASCII85Decode/RunLengthDecode]'),
      7: formatStream('/Form Do', '/Subtype/Form/Matrix[1 0 0 1 0 0]'),
    },
  });
  return [
    textPdf,
    transformWithQpdf(textPdf, ['--deterministic-id', '--linearize', '--object-streams=generate']),
    transformWithQpdf(textPdf, ['--deterministic-id', '--qdf', '--object-streams=generate']),
    toBytes(appendRevision(rawPdf, { 8: '(revision)' })),
  ];
}

/** Overwrites bytes, so that offsets stay valid and the damage is met deep inside the reader. */
function createMutations(seedFile) {
  const patch = fc.oneof(
    fc.constantFrom(...MUTATION_TOKENS).map(toBytes),
    fc.uint8Array({ maxLength: 3 }),
  );
  const edit = fc.tuple(fc.noBias(fc.nat(seedFile.length - 10)), patch);
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const bytes = seedFile.slice();
    for (const [offset, patchBytes] of edits) bytes.set(patchBytes, offset);
    return bytes;
  });
}

/** A worker has a heap limit, and leaves this thread free to time the test out on a hang. */
async function editInWorker(files) {
  const { outputFiles } = requirePackage('esbuild').buildSync({
    entryPoints: [join(__dirname, 'pdfReaderWorker.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  const worker = new Worker(outputFiles[0].text, {
    eval: true,
    workerData: files,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  registerCleanup(() => worker.terminate());
  const [outcomes] = await once(worker, 'message');
  return outcomes;
}

test('a mutated file is edited or refused with an AppError, within the time and memory limits', async () => {
  const mutations = fc.oneof(...(await createSeedFiles()).map(createMutations));

  const outcomes = await editInWorker(fc.sample(mutations, { seed: SEED, numRuns: FILE_COUNT }));

  expect(new Set([...outcomes, 'TooComplex'])).toEqual(
    new Set(['Edited', 'Corrupt', 'TooComplex']),
  );
});
