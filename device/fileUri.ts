const FILE_SCHEME = /^file:\/*/;

/** expo-file-system parses with `java.net.URI`, which rejects unescaped characters such as `[`. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Accepts both `file:///path` and Java's `file:/path`, and drops a directory's trailing slash. */
export function convertUriToPath(uri: string): string {
  if (!FILE_SCHEME.test(uri)) throw new TypeError(`uri ${uri} does not have the file scheme`);
  return decodeURIComponent(uri.replace(FILE_SCHEME, '/').replace(/\/$/, ''));
}
