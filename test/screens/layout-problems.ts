/** Lists the layout faults under `root`. It runs in the page, so it can use nothing outside itself. */
export function findLayoutProblems(root: Element): string[] {
  const TOLERANCE = 1;
  // Seven calendar days cannot each be 48 wide on a 320 px screen.
  const MIN_TARGET = { width: 44, height: 48 };
  const problems = new Set<string>();

  const getLabel = (element: Element) =>
    (element.ariaLabel || element.textContent || element.localName).slice(0, 40);
  const isScrollable = (element: Element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  /** One box for each word and icon. */
  function listBoxes() {
    const boxes = [...root.querySelectorAll('svg')].map((element) => ({
      label: getLabel(element),
      parent: element.parentElement,
      rect: element.getBoundingClientRect(),
    }));
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: label, index } of node.textContent.matchAll(/\S+/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + label.length);
        for (const rect of range.getClientRects())
          boxes.push({ label, parent: node.parentElement, rect });
      }
    }
    return boxes.map(({ label, parent, rect }) => {
      const ancestors = listAncestors(parent);
      return { label, rect, ancestors, scroller: ancestors.find(isScrollable) };
    });
  }

  /** Whether `rect` leaves the window, a control, or an ancestor that hides its overflow. */
  function isClipped(rect: DOMRect, ancestors: Element[]): boolean {
    if (rect.left < -TOLERANCE || rect.right > innerWidth + TOLERANCE) return true;
    for (const ancestor of ancestors) {
      if (isScrollable(ancestor)) return false;
      if (getComputedStyle(ancestor).overflow === 'visible' && !ancestor.matches('[tabindex]'))
        continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      if (
        Math.max(left - rect.left, rect.right - right, top - rect.top, rect.bottom - bottom) >
        TOLERANCE
      )
        return true;
    }
    return rect.top < -TOLERANCE || rect.bottom > innerHeight + TOLERANCE;
  }

  function isOverlapping(first: DOMRect, second: DOMRect): boolean {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return Math.min(width, height) > TOLERANCE;
  }

  const boxes = listBoxes();
  for (const [index, { label, rect, ancestors, scroller }] of boxes.entries()) {
    if (isClipped(rect, ancestors)) problems.add(`clipped: ${label}`);
    for (const other of boxes.slice(index + 1)) {
      if (other.scroller === scroller && isOverlapping(rect, other.rect))
        problems.add(`overlapping: ${label}, ${other.label}`);
    }
  }

  for (const element of [root, ...root.querySelectorAll('*')].filter(isScrollable)) {
    if (element.scrollWidth > element.clientWidth + TOLERANCE)
      problems.add(`scrolls sideways: ${getLabel(element)}`);
    const hasOverflow = element.scrollHeight > element.clientHeight + TOLERANCE;
    if (hasOverflow && element.clientHeight < innerHeight / 2)
      problems.add(`scrolls in under half of the window: ${getLabel(element)}`);
  }

  for (const control of root.querySelectorAll('[role][tabindex="0"]')) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.max(MIN_TARGET.width - width, MIN_TARGET.height - height) > TOLERANCE)
      problems.add(`small target: ${getLabel(control)}`);
  }
  return [...problems];
}
