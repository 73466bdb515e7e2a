/** Runs in the page, so it refers to nothing outside itself. Returns one line for each fault. */
export function findLayoutFaults() {
  const TOLERANCE_PX = 1;
  const MIN_TOUCH_TARGET_PX = 48;
  const MAX_UNSPLIT_WORD_LENGTH = 16;
  /** The share of a line box, above and below, that glyphs leave empty. */
  const LINE_MARGIN_RATIO = 0.2;

  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const faults: string[] = [];

  const isShown = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden="true"], [inert], [data-testid="simulator-handle"]');
  const canScroll = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function getGlyphBoxes(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + LINE_MARGIN_RATIO * height,
        bottom: bottom - LINE_MARGIN_RATIO * height,
      }));
  }

  /** Reports `box` if it leaves a view that clips or is painted. Returns its scroll container. */
  function checkContainment(box, node) {
    let scrollContainer = null;
    let scrollsX = false;
    let scrollsY = false;
    for (let element = node.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      scrollsX ||= canScroll(style.overflowX);
      scrollsY ||= canScroll(style.overflowY);
      if (scrollsY) scrollContainer ??= element;
      const isBoundary =
        style.overflow !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const bounds = element.getBoundingClientRect();
      const excessX = scrollsX ? 0 : Math.max(bounds.left - box.left, box.right - bounds.right);
      const excessY = scrollsY ? 0 : Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      if (isBoundary && Math.max(excessX, excessY) > TOLERANCE_PX)
        faults.push(`clipped: ${node.data}`);
    }
    return scrollContainer;
  }

  function computeIntersection(first, second) {
    const box = {
      left: Math.max(first.left, second.left),
      right: Math.min(first.right, second.right),
      top: Math.max(first.top, second.top),
      bottom: Math.min(first.bottom, second.bottom),
    };
    return box.right - box.left > TOLERANCE_PX && box.bottom - box.top > TOLERANCE_PX ? box : null;
  }

  function checkOverlap(first, second) {
    const overlap = first.node !== second.node && computeIntersection(first.box, second.box);
    if (!overlap) return;
    const isInView = ({ scrollContainer }) =>
      !scrollContainer || computeIntersection(overlap, scrollContainer.getBoundingClientRect());
    if (first.scrollContainer === second.scrollContainer || (isInView(first) && isInView(second))) {
      faults.push(`overlapping: ${first.node.data} | ${second.node.data}`);
    }
  }

  const words = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!isShown(node.parentElement)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–—/]+/gu)) {
      const boxes = getGlyphBoxes(node, index, index + word.length);
      const isSplit = boxes.some(({ top }) => top > boxes[0].bottom);
      if (isSplit && word.length <= MAX_UNSPLIT_WORD_LENGTH)
        faults.push(`split across lines: ${word}`);
      for (const box of boxes)
        words.push({ node, box, scrollContainer: checkContainment(box, node) });
    }
  }
  words.forEach((first, index) =>
    words.slice(index + 1).forEach((second) => checkOverlap(first, second)),
  );

  for (const input of [...root.querySelectorAll('input[inputmode="decimal"]')].filter(isShown)) {
    if (input.scrollWidth > input.clientWidth + TOLERANCE_PX)
      faults.push(`clipped: ${input.value}`);
  }

  const controls = root.querySelectorAll(
    '[role="button"], [role="radio"], [role="switch"], [role="tab"]',
  );
  for (const control of [...controls].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TOUCH_TARGET_PX - TOLERANCE_PX)
      faults.push(`small touch target: ${control.ariaLabel}`);
  }

  for (const element of [
    document.documentElement,
    ...document.querySelectorAll('[data-testid="gauge-screen"] *'),
  ]) {
    const isScrollable =
      element === document.documentElement || canScroll(getComputedStyle(element).overflowY);
    if (isScrollable && element.scrollHeight > element.clientHeight + TOLERANCE_PX)
      faults.push('the page or the gauge scrolls');
  }

  return [...new Set(faults)];
}
