/** The database stores relative paths, because the library directory can move between installs. */
export class LibraryPaths {
  constructor(private readonly libraryDirectory: string) {}

  getAbsolutePath(relativePath: string): string {
    return `${this.libraryDirectory}/${relativePath}`;
  }

  getRelativePath(absolutePath: string): string {
    return absolutePath.slice(this.libraryDirectory.length + 1);
  }
}
