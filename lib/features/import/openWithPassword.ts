import { AppError, hasErrorCode } from '@/lib/model/errors';

/** Asks the user for the password. Resolves with null when they cancel. */
export type RequestPassword = (request: { wasIncorrect: boolean }) => Promise<string | null>;

/**
 * Calls `open` without a password, then with each one that the user gives, until it no longer
 * rejects with `WrongPassword`. Rejects with `Cancelled` when the user cancels.
 */
export async function openWithPassword<Result>(
  open: (password: string | null) => Promise<Result>,
  requestPassword: RequestPassword,
): Promise<Result> {
  let password: string | null = null;
  for (;;) {
    try {
      return await open(password);
    } catch (error) {
      if (!hasErrorCode(error, 'WrongPassword')) throw error;
    }
    password = await requestPassword({ wasIncorrect: password !== null });
    if (password === null) throw new AppError('Cancelled', 'requestPassword resolved with null');
  }
}
