import AxeBuilder from '@axe-core/playwright';

/** axe's serious and critical findings, one line each. */
export async function listAxeFindings(page) {
  // The disabled rules concern a browser document or its keyboard scrolling, which the phone does not have.
  const axe = new AxeBuilder({ page }).disableRules(['document-title', 'scrollable-region-focusable']).setLegacyMode();
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Controls under 48 dp, and text that leaves the screen outside a horizontal scroller. */
export function listLayoutFindings(page) {
  return page.evaluate(() => {
    const listVisible = (selector) =>
      [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const describeElement = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
    const hasScrollingParent = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || hasScrollingParent(element.parentElement));
    const smallControls = listVisible('button, [role=tab], [role=radio], [role=checkbox], [role=switch]').filter(
      // The seven days of a week cannot each be 48 dp wide on a 360 dp screen.
      (element) => element.offsetHeight < 48 || element.offsetWidth < (element.role === 'radio' ? 40 : 48),
    );
    const overflowingTexts = listVisible('[dir=auto]').filter(
      (element) => element.getBoundingClientRect().right > innerWidth && !hasScrollingParent(element),
    );
    return [
      ...smallControls.map((element) => `target under 48 dp: ${describeElement(element)}`),
      ...overflowingTexts.map((element) => `text beyond the screen: ${describeElement(element)}`),
    ];
  });
}
