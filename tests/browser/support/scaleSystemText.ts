/**
 * Runs in the page. A browser has no system text size, so this enlarges the text that a phone
 * would: all of it except icons and instruments, whose text grows with the screen instead.
 */
export function scaleSystemText(scale: number) {
  const FIXED_SIZE_SELECTOR = [
    '[data-testid="gauge-screen"]',
    '[data-testid="leveling-area"]',
    '[aria-label^="Trip time"]',
    '[role="img"]',
    '[aria-hidden="true"]',
    'svg',
  ].join();
  const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')].filter(
    (element) => !element.closest(FIXED_SIZE_SELECTOR) && !element.dataset.isScaled,
  );
  // Nested text inherits its size, so every size is read before any is changed.
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
