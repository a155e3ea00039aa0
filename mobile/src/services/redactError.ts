/** Keeps an error's type and stack frames. Its message and properties can quote what users wrote. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), {
    name: error.name,
    stack: [error.name, ...frames].join('\n'),
  });
}
