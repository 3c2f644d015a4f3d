import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { runInEachColorScheme } from './rendering';

const MIN_TARGET_SIZE = 48;
const TARGET_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]';
// Decorations, and screens that are mounted but not in front.
const HIDDEN_SELECTOR = '[aria-hidden=true]';
// These come and go on timers, and axe skips the contrast of the text that they cover.
const TRANSIENT_SELECTOR =
  '[data-testid=toastAnimatedContainer], [data-testid=double-tap-guard]';
const DISABLED_RULES = [
  // Requires a Tab stop in each scroll view. A phone's screen reader scrolls without one.
  'scrollable-region-focusable',
];

async function listAxeViolations(page, colorScheme) {
  // The default mode opens a second page per run, which only cross-origin frames need.
  const builder = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('#root')
    .exclude(HIDDEN_SELECTOR);
  if (colorScheme === 'dark') {
    builder.withRules('color-contrast');
  } else {
    builder.disableRules(DISABLED_RULES);
  }
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

async function listSmallTargets(page) {
  const targets = await page
    .locator(`#root :is(${TARGET_SELECTOR}):not(${HIDDEN_SELECTOR} *)`)
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets.filter(
    ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
  );
}

/** Checks roles, labels, contrast and target sizes. A failure does not skip the later states. */
export async function inspectPage(page, stateName) {
  await page.addStyleTag({
    content: `${TRANSIENT_SELECTOR} { display: none }`,
  });
  await runInEachColorScheme(page, async colorScheme => {
    const violations = [
      ...(await listAxeViolations(page, colorScheme)),
      ...(await listSmallTargets(page)),
    ];
    expect.soft(violations, `${stateName}, ${colorScheme}`).toEqual([]);
  });
}
