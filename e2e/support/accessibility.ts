import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'link', 'textbox'] as const;

// A phone scrolls without a keyboard, and its screen readers never enter a hidden view.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('main')
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`),
    );
}

function listSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => `target under ${minSize} pt: ${element.ariaLabel}`),
    MIN_TARGET_SIZE,
  );
}

export async function listAccessibilityProblems(page: Page) {
  return [...(await listSeriousViolations(page)), ...(await listSmallTargets(page))];
}
