import { createMitText, readLicenceText, type Licence } from './licenceText';

const FONT_PACKAGE_BY_NAME = {
  Inter: 'inter',
  Caveat: 'caveat',
  'Dancing Script': 'dancing-script',
  'Great Vibes': 'great-vibes',
};

function appendApacheText(notice: string): string {
  return `${notice}\n\n${readLicenceText('assets/ocr/LICENSE')}`;
}

function createApacheLicence(name: string, notice: string): Licence {
  return { name, type: 'Apache-2.0', text: appendApacheText(notice) };
}

/** PDFium's file appends the Apache licence without paragraph breaks, so another copy replaces it. */
function readPdfiumText(): string {
  const text = readLicenceText('node_modules/@embedpdf/pdfium/LICENSE.pdfium');
  const bsdText = text.slice(0, text.indexOf(' Apache License')).replaceAll(' * ', '\n\n* ');
  return appendApacheText(bsdText);
}

/** The native libraries, models and fonts, whose licence is not that of an npm package. */
export function listComponentLicences(): { title: string; licences: Licence[] }[] {
  const engines = [
    {
      name: 'PDFium',
      type: 'BSD-3-Clause AND Apache-2.0',
      text: readPdfiumText(),
    },
    createApacheLicence('PdfiumAndroidKt', 'https://github.com/johngray1965/PdfiumAndroidKt'),
    createApacheLicence(
      'Apache PDFBox for Android',
      readLicenceText('scripts/licences/texts/pdfbox-notice.txt'),
    ),
    {
      name: 'Bouncy Castle',
      type: 'MIT',
      text: createMitText('Copyright (c) 2000-2023 The Legion of the Bouncy Castle Inc.'),
    },
    {
      name: 'Skia',
      type: 'BSD-3-Clause',
      text: readLicenceText('scripts/licences/texts/skia.txt'),
    },
    createApacheLicence('PaddleOCR and Tesseract models', readLicenceText('assets/ocr/NOTICE')),
    {
      name: 'ONNX Runtime',
      type: 'MIT',
      text: createMitText('Copyright (c) Microsoft Corporation'),
    },
  ];
  const fonts = Object.entries(FONT_PACKAGE_BY_NAME).map(([name, packageName]) => ({
    name,
    type: 'OFL-1.1',
    text: readLicenceText(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`),
  }));
  const icons = createApacheLicence('Material Design Icons', 'By the Pictogrammers group.');
  return [
    { title: 'Documents and text recognition', licences: engines },
    { title: 'Fonts and icons', licences: [...fonts, icons] },
  ];
}
