import { useRef, useState } from 'react';

import { describeError } from '@/lib/model/describeError';
import { AppError } from '@/lib/model/errors';

const WRONG_PASSWORD_ERROR = new AppError('WrongPassword', 'password does not open the file');

/** The props of the `PasswordSheet` that answers the request. */
export interface PasswordRequest {
  /** The sheet's key, so that no typed password carries over to the next request. */
  id: number;
  subtitle: string;
  error: string | null;
  onSubmit(password: string): void;
  onClose(): void;
}

/** Lets a running task ask for a password. `requestPassword` resolves with null on a cancel. */
export function usePasswordRequest(): {
  passwordRequest: PasswordRequest | null;
  requestPassword(documentName: string, wasIncorrect: boolean): Promise<string | null>;
} {
  const [passwordRequest, setPasswordRequest] = useState<PasswordRequest | null>(null);
  const nextRequestId = useRef(0);

  async function requestPassword(
    documentName: string,
    wasIncorrect: boolean,
  ): Promise<string | null> {
    const password = await new Promise<string | null>((resolve) =>
      setPasswordRequest({
        id: nextRequestId.current++,
        subtitle: documentName,
        error: wasIncorrect ? describeError(WRONG_PASSWORD_ERROR).message : null,
        onSubmit: resolve,
        onClose: () => resolve(null),
      }),
    );
    setPasswordRequest(null);
    return password;
  }

  return { passwordRequest, requestPassword };
}
