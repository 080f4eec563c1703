import { callNative, throwNativeError } from './nativeErrors';

function matchErrorCode(code) {
  return expect.objectContaining({ name: 'AppError', code });
}

test("the module's error code is kept", () => {
  const error = Object.assign(new Error('Call rejected'), { code: 'WrongPassword' });

  expect(() => throwNativeError(error)).toThrow(matchErrorCode('WrongPassword'));
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 'LowStorage'],
  ['java.nio.file.FileSystemException: /data/a: No space left on device', 'LowStorage'],
  ['Error code 13: database or disk is full', 'LowStorage'],
  ['java.lang.OutOfMemoryError: Failed to allocate', 'OutOfMemory'],
])('"%s" is %s, whatever the default code', (message, expectedCode) => {
  expect(() => throwNativeError(new Error(message), 'ExportFailed')).toThrow(
    matchErrorCode(expectedCode),
  );
});

test('an unknown error takes the default code', () => {
  expect(() => throwNativeError(new Error('EPERM'), 'ExportFailed')).toThrow(
    matchErrorCode('ExportFailed'),
  );
});

test('an unknown error without a default code is rethrown', () => {
  expect(() => throwNativeError(new TypeError('Invalid argument'))).toThrow(TypeError);
});

test('callNative maps a synchronous error', () => {
  const writeBytes = () => {
    throw new Error('ENOSPC');
  };

  expect(() => callNative(writeBytes)).toThrow(matchErrorCode('LowStorage'));
});
