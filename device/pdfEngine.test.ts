import { nativePdfEngine } from '@/modules/pdf-engine/nativePdfEngine';

import { pdfEngine } from './pdfEngine';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

const PAGE_REQUEST = {
  outputPath: '/page.png',
  encoding: { format: 'png' },
  pageWidthPx: 600,
  pageHeightPx: 800,
};

function createCodedError(code) {
  return Object.assign(new Error('Call rejected'), { code });
}

/** Makes `encrypt` run until its own job is cancelled. */
function installEndlessEncrypt() {
  const rejectByJobId = new Map();
  nativePdfEngine.encrypt = (_inPath, _outPath, _password, jobId) =>
    new Promise((_resolve, reject) => rejectByJobId.set(jobId, reject));
  nativePdfEngine.cancelRewrite = (jobId) =>
    rejectByJobId.get(jobId)(createCodedError('Cancelled'));
}

test.each(['WrongPassword', 'Corrupt'])('open rejects with %s', async (code) => {
  nativePdfEngine.open = () => Promise.reject(createCodedError(code));

  await expect(pdfEngine.open('/a.pdf', null)).rejects.toMatchObject({ name: 'AppError', code });
});

test('aborting cancels its own rewrite among several', async () => {
  installEndlessEncrypt();
  const controller = new AbortController();
  const result = pdfEngine.encrypt('/a.pdf', '/b.pdf', 'password', { signal: controller.signal });
  void pdfEngine.encrypt('/a.pdf', '/c.pdf', 'password');

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AppError', code: 'Cancelled' });
});

test('a rewrite with an aborted signal rejects at once', async () => {
  installEndlessEncrypt();

  const result = pdfEngine.encrypt('/a.pdf', '/b.pdf', 'password', { signal: AbortSignal.abort() });

  await expect(result).rejects.toMatchObject({ code: 'Cancelled' });
});

test('renderPage defaults the region to the whole page', async () => {
  let renderOptions;
  nativePdfEngine.renderPage = async (_handle, _pageIndex, options) => (renderOptions = options);

  await pdfEngine.renderPage(1, 0, PAGE_REQUEST);

  expect(renderOptions).toMatchObject({ leftPx: 0, topPx: 0, widthPx: 600, heightPx: 800 });
});

test('renderPage rejects a bitmap above the pixel limit', async () => {
  const request = { ...PAGE_REQUEST, pageWidthPx: 4001, pageHeightPx: 4000 };

  await expect(pdfEngine.renderPage(1, 0, request)).rejects.toThrow(RangeError);
});
