/** A rejection handler for a file that another request or job may just have deleted. */
export function ignoreMissingFile(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
  throw error;
}
