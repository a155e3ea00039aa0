const STEP_COUNT = 12;

/** Moves one touch point per `{ from: [x, y], to: [x, y] }` path, all at once. */
export async function dragTouches(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(({ from, to }, id) => {
      const [x, y] = from.map((start, axis) => start + ((to[axis] - start) * step) / STEP_COUNT);
      return { id, x, y };
    });
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
