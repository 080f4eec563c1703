import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { ScanActionSheets } from '@/components/scan/ScanActionSheets';
import { usePdfImport } from '@/hooks/usePdfImport';
import { useScanActions } from '@/hooks/useScanActions';
import { useServices } from '@/hooks/useServices';
import type { IncomingFile } from '@/lib/services/incomingFiles';

import { PdfImportSheets } from './PdfImportSheets';

/** Some apps send a generic type. Anything that is not an image is validated as a PDF. */
function isImageFile({ mimeType, name }: IncomingFile): boolean {
  if (mimeType === 'application/pdf') return false;
  return mimeType?.startsWith('image/') || /\.(jpe?g|png|webp|hei[cf])$/i.test(name);
}

/** Imports what other apps send, over whichever screen is open, one intent after another. */
export function IncomingFilesHandler(): ReactNode {
  const { incomingFiles } = useServices();
  const pdfImport = usePdfImport();
  const scanActions = useScanActions();

  const importIntentFiles = useEffectEvent(async (files: IncomingFile[]) => {
    const pdfFiles = files.filter((file) => !isImageFile(file));
    const imageFiles = files.filter(isImageFile);
    if (pdfFiles.length > 0) pdfImport.importFiles(pdfFiles);
    await pdfImport.job.waitUntilSettled();
    if (imageFiles.length > 0) scanActions.addIncomingImages(imageFiles);
    await scanActions.job.waitUntilSettled();
  });

  useEffect(() => {
    let queue = Promise.resolve();
    return incomingFiles.subscribe((files) => {
      queue = queue.then(() => importIntentFiles(files));
    });
  }, [incomingFiles]);

  return (
    <>
      <PdfImportSheets pdfImport={pdfImport} />
      <ScanActionSheets actions={scanActions} />
    </>
  );
}
