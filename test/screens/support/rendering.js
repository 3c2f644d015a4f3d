/** Resolves once the fonts are loaded and a frame passes without a change to the DOM. */
export function waitForRendering(page) {
  return page.evaluate(async () => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (hasChanged) {
      hasChanged = false;
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

/** Starts with the current color scheme, because each switch renders every mounted screen. */
export async function runInEachColorScheme(page, callback) {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  for (const colorScheme of isDark ? ['dark', 'light'] : ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    await callback(colorScheme);
  }
}
