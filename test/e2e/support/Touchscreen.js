const MOVE_STEP_COUNT = 12;

/** Sends real touch events through the DevTools protocol, because Playwright can only tap. */
export default class Touchscreen {
  static async attach(page) {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  constructor(session) {
    this.session = session;
  }

  dispatchTouches(type, locations) {
    return this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: locations.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  async tapAt(location) {
    await this.dispatchTouches('touchStart', [location]);
    await this.dispatchTouches('touchEnd', []);
  }

  /** Moves one finger along each `{ from, to }` of `strokes` at the same time. */
  async dragFingers(...strokes) {
    const getLocations = progress =>
      strokes.map(({ from, to }) => ({
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      }));
    await this.dispatchTouches('touchStart', getLocations(0));
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      await this.dispatchTouches(
        'touchMove',
        getLocations(step / MOVE_STEP_COUNT),
      );
    }
    await this.dispatchTouches('touchEnd', []);
  }
}
