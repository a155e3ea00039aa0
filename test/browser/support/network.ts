const matchPath = (path) => (url) => url.origin === process.env.API_URL && url.pathname.endsWith(path);

/** Routes the next `method` request whose path ends with `path` through `handle`. */
async function interceptOnce(page, method, path, handle) {
  let isIntercepted = false;
  await page.route(matchPath(path), (route) => {
    if (isIntercepted || route.request().method() !== method) return route.fallback();
    isIntercepted = true;
    return handle(route);
  });
}

/** The server handles the next matching request, and the app never receives the response. */
export function dropNextResponse(page, method, path) {
  return interceptOnce(page, method, path, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

/** Holds the next matching request until `forward` or `abort` is called. */
export async function holdNextRequest(page, method, path) {
  let setOutcome;
  const outcome = new Promise((resolve) => (setOutcome = resolve));
  await interceptOnce(page, method, path, async (route) => route[await outcome]());
  return { forward: () => setOutcome('continue'), abort: () => setOutcome('abort') };
}
