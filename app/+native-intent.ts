/**
 * "Open with" delivers the file's `content://` URI as a link. The `IncomingFiles` service imports
 * it, so a cold start opens the Library, and a running app stays on its current screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith('content:')) return path;
  return initial ? '/' : null;
}
