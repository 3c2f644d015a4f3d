import { runInEachColorScheme, waitForRendering } from './rendering';

const OUTPUT_DIRECTORY = 'build/screenshots';
// The last is the size at which the tests continue.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Sets the width last, because an open sheet is repositioned only when its own size changes. */
async function resizePage(page, { width, height }) {
  await page.setViewportSize({ ...page.viewportSize(), height });
  await waitForRendering(page);
  await page.setViewportSize({ width, height });
  await waitForRendering(page);
}

/** Saves a screenshot in each color scheme and size. */
export function inspectPage(page, stateName) {
  return runInEachColorScheme(page, async colorScheme => {
    for (const viewport of VIEWPORTS) {
      await resizePage(page, viewport);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${stateName}.${colorScheme}.${viewport.width}.png`,
      });
    }
  });
}
