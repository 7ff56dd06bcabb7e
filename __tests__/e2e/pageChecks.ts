import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/design';

export const SMALL_PHONE = { width: 320, height: 568 };

/** Colour is all that differs between the schemes, so the dark one runs the contrast rule alone. */
async function findAxeViolations(page: Page, selector: string) {
  const violations = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The app renders a new scheme in the frame after the media query changes.
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    // Legacy mode opens no second page, which only cross-origin frames need.
    const axe = new AxeBuilder({ page })
      .include(selector)
      .setLegacyMode()
      .options({ preload: false, resultTypes: ['violations'] });
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    for (const { id, impact, nodes } of (await axe.analyze()).violations)
      for (const { html } of nodes)
        violations.push({ impact, text: `${colorScheme} ${id}: ${html}` });
  }
  return violations;
}

/** Targets under `MIN_TOUCH_SIZE`, and text that leaves `root` sideways or is clipped by a parent. */
function findLayoutFaults(root: Locator): Promise<string[]> {
  return root.evaluate((rootElement, minSize) => {
    const faults = [];
    const findVisible = (selector) =>
      [...rootElement.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );

    for (const control of findVisible(
      'a, button, input, select, textarea, [role=button], [role=radio], [role=slider], [role=switch], [role=tab]',
    )) {
      // WCAG exempts a link within a sentence.
      if (getComputedStyle(control).display === 'inline') continue;
      const target = control.closest('label') ?? control;
      const { width, height } = target.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) < minSize)
        faults.push(
          `${width} × ${height} target: ${target.ariaLabel ?? target.textContent}`,
        );
    }

    // A map, a horizontal list and an ellipsis clip their content by design.
    for (const element of findVisible(':not(svg *, .leaflet-container *)')) {
      if (element.firstChild?.nodeType !== Node.TEXT_NODE) continue;
      let container = element;
      while (
        container !== rootElement &&
        getComputedStyle(container).overflowX === 'visible'
      )
        container = container.parentElement;
      const { overflowX, textOverflow } = getComputedStyle(container);
      const bounds = container.getBoundingClientRect();
      const isScreenReaderText = bounds.width <= 1;
      if (
        overflowX === 'auto' ||
        textOverflow === 'ellipsis' ||
        isScreenReaderText
      )
        continue;
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right, width } = range.getBoundingClientRect();
      if (width > 0 && (left < bounds.left - 1 || right > bounds.right + 1))
        faults.push(`horizontal overflow: ${element.textContent}`);
    }
    if (rootElement.scrollWidth > rootElement.clientWidth)
      faults.push(`scrollWidth is ${rootElement.scrollWidth}`);
    return faults;
  }, MIN_TOUCH_SIZE);
}

/** Expects no axe finding in either colour scheme, no small target and no horizontal overflow. */
export async function expectAccessiblePage(page: Page) {
  const violations = await findAxeViolations(page, 'html');
  expect
    .soft([
      ...violations.map(({ text }) => text),
      ...(await findLayoutFaults(page.locator('html'))),
    ])
    .toEqual([]);
}

/** The same for the app, once `content` is visible. Axe's lesser findings concern a web document's structure. */
export async function expectAccessibleScreen(content: Locator) {
  const phone = content.page().locator('.phone');
  await expect(content).toBeVisible();
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  const violations = await findAxeViolations(content.page(), '.phone');
  expect
    .soft(
      [
        ...violations
          .filter(({ impact }) => ['serious', 'critical'].includes(impact))
          .map(({ text }) => text),
        ...(await findLayoutFaults(phone)),
      ],
      String(content),
    )
    .toEqual([]);
}
