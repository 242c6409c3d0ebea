import axe from 'axe-core';

/** Runs in the page. */
async function inspect() {
  const MIN_TARGET = 44;
  const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'tab'];
  const { axe } = window;
  const { violations } = await axe.run({ resultTypes: ['violations'] });
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  axe.setup();
  for (const element of document.body.querySelectorAll('*')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width * height === 0 || element.closest('[aria-hidden=true]')) continue;
    const report = (fault) =>
      faults.push(`${fault}: ${element.ariaLabel || element.textContent || element.outerHTML}`);

    const isText = element.matches('div[dir]');
    const isCut = element.scrollWidth > element.clientWidth + 1;
    if (left < 0 || Math.floor(right) > innerWidth) report('off the side');
    if (isText && isCut && getComputedStyle(element).textOverflow !== 'ellipsis') report('cut off');

    // Whatever React Native makes pressable gets a tab index.
    if (!element.matches('input, button, [tabindex="0"]')) continue;
    if (!element.matches('input') && !ROLES.includes(element.role)) report('no role');
    if (!axe.commons.text.accessibleText(element)) report('no name');
    if (Math.round(Math.min(width, height)) < MIN_TARGET) report('too small');
  }
  axe.teardown();
  return faults;
}

/** What on the screen would stop someone who uses a thumb, a screen reader or a narrow phone. */
export async function screenFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(inspect);
}
