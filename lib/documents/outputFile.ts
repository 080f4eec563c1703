import { AppError, hasErrorCode } from '@/lib/model/errors';
import { startStage } from '@/lib/model/job';

import type { JobContext } from './context';
import { openPdfFile, withOpenPdfFile, type OpenPdfFile } from './openPdfFile';
import { preparePassword } from './password';

/** A file that the app wrote, with the password and page count that it must have. */
export type OutputFile = Omit<OpenPdfFile, 'handle'>;

/** Opens `output` for the duration of `callback`. Rejects with `OutputInvalid` when it is not as expected. */
export async function withVerifiedOutput<Result>(
  context: JobContext,
  output: OutputFile,
  callback: (file: OpenPdfFile) => Promise<Result>,
): Promise<Result> {
  const { pdfEngine } = context.services;
  await startStage(context, 'verifying');
  const file = await openPdfFile(pdfEngine, output.path, output.password).catch(
    (error: unknown) => {
      if (!hasErrorCode(error, 'Corrupt') && !hasErrorCode(error, 'WrongPassword')) throw error;
      throw new AppError('OutputInvalid', 'The output file does not open', { cause: error });
    },
  );
  return withOpenPdfFile(pdfEngine, file, () => {
    if (file.pageCount !== output.pageCount) {
      throw new AppError(
        'OutputInvalid',
        `pageCount is ${file.pageCount}, expected ${output.pageCount}`,
      );
    }
    return callback(file);
  });
}

/** Encrypts the unprotected `input` to `outputPath`. */
export async function encryptOutput(
  context: JobContext,
  input: OutputFile,
  outputPath: string,
  password: string,
): Promise<OutputFile> {
  await startStage(context, 'encrypting');
  const preparedPassword = preparePassword(password);
  await context.services.pdfEngine.encrypt(input.path, outputPath, preparedPassword, {
    signal: context.signal,
  });
  return { path: outputPath, password: preparedPassword, pageCount: input.pageCount };
}
