import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// A self-reference finds the package root from the sources and from either build directory.
const packageDirectory = dirname(
  createRequire(import.meta.url).resolve('skiffbook-server/package.json'),
);

export function resolvePackagePath(relativePath: string): string {
  return join(packageDirectory, relativePath);
}
