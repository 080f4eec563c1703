import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join, normalize } from 'node:path';

// Serves the output of `npm run build` on PORT, for the browser tests.

const EXPORT_DIRECTORY = join(__dirname, '../dist');
const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** A path that names no file is a route of the app. */
function resolveFile(url = '/'): string {
  const pathname = decodeURIComponent(new URL(url, 'http://localhost').pathname);
  const path = join(EXPORT_DIRECTORY, normalize(pathname));
  const isFile = statSync(path, { throwIfNoEntry: false })?.isFile();
  return isFile ? path : join(EXPORT_DIRECTORY, 'index.html');
}

createServer((request, response) => {
  const path = resolveFile(request.url);
  response.writeHead(200, {
    'Content-Type': CONTENT_TYPE_BY_EXTENSION[extname(path)] ?? 'application/octet-stream',
  });
  createReadStream(path).pipe(response);
}).listen(Number(process.env.PORT), 'localhost');
