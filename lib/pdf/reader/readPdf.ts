import { PDFContext, PDFHeader, PDFName } from 'pdf-lib';

import { hasErrorCode } from '@/lib/model/errors';
import type { JobControl } from '@/lib/model/job';
import { MalformedPdfError } from '@/lib/pdf/malformedPdfError';
import { getDict } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { ObjectParser, type ReadObject } from '@/lib/pdf/syntax/parseObject';
import { readUnparsedSyntax } from '@/lib/pdf/syntax/unparsedSyntax';
import type { FileReader, FileStore } from '@/lib/services/fileStore';

import { enableLazyLookup } from './enableLazyLookup';
import { ObjectLoader } from './objectLoader';
import { PdfSource } from './pdfSource';
import { readCrossReferences } from './readCrossReferences';
import { readPages } from './readPages';

/** Free for new objects. A dangling reference of the file must not come to mean a new object. */
const FIRST_NEW_OBJECT_NUMBER = 100_000_000;

/**
 * Reads the cross-references and the page tree. Every other object is parsed when it is first
 * looked up, so `MalformedPdfError` can also be thrown later. The caller closes the result.
 */
export async function readPdf(
  fileStore: FileStore,
  path: string,
  control: JobControl,
): Promise<PdfFile> {
  const reader = fileStore.openReader(path);
  try {
    return await readStructure(reader, path, control);
  } catch (error) {
    reader.close();
    throw convertError(error, path);
  }
}

async function readStructure(
  reader: FileReader,
  path: string,
  control: JobControl,
): Promise<PdfFile> {
  const context = PDFContext.create();
  const source = new PdfSource(reader);
  const parser = new ObjectParser(context);
  const { trailer, locations } = await readCrossReferences(source, parser, control);
  if (trailer.has(PDFName.of('Encrypt'))) throw new SyntaxError('The file is encrypted');

  const loader = new ObjectLoader(source, parser, locations);
  const readUnparsed: ReadObject = (lexer) =>
    readUnparsedSyntax(lexer) ?? parser.parseObject(lexer);
  const objects = enableLazyLookup(context, (ref, form) => {
    try {
      return loader.loadObject(
        ref.objectNumber,
        form === 'parsed' ? parser.parseObject : readUnparsed,
      );
    } catch (error) {
      throw convertError(error, path);
    }
  });
  await loader.loadLargeObjectStreams(control);
  context.largestObjectNumber = FIRST_NEW_OBJECT_NUMBER - 1;
  if (source.majorVersion > 1) context.header = PDFHeader.forVersion(2, 0);
  context.trailerInfo = {
    Root: trailer.get(PDFName.of('Root')),
    Info: trailer.get(PDFName.of('Info')),
    ID: trailer.get(PDFName.of('ID')),
  };

  const catalog = getDict(trailer, 'Root');
  if (!catalog) throw new SyntaxError('The trailer has no Root dictionary');
  const pages = await readPages(catalog, objects, control);
  const { peekObject, peekUnparsedObject } = objects;
  return { context, catalog, pages, peekObject, peekUnparsedObject, close: () => reader.close() };
}

function convertError(error: unknown, path: string): unknown {
  const isMalformed = error instanceof SyntaxError || hasErrorCode(error, 'Corrupt');
  return isMalformed && error instanceof Error
    ? new MalformedPdfError(path, error.message, { cause: error })
    : error;
}
