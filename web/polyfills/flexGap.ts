// Chromium before 84 reads `gap`, but applies it only to grids. Here each gap of a flex box becomes a child's margin.
type Side = 'right' | 'left' | 'bottom' | 'top';

const SIDES: Side[] = ['right', 'left', 'bottom', 'top'];

function hasFlexGap(): boolean {
  const box = document.createElement('div');
  box.style.cssText = 'display:flex;flex-direction:column;row-gap:1px;position:absolute';
  box.append(document.createElement('div'), document.createElement('div'));
  document.documentElement.append(box);
  const hasIt = box.scrollHeight === 1;
  box.remove();
  return hasIt;
}

interface Box {
  items: Element[];
  /** Where the next item of a line stands. */
  side: Side;
  gap: number;
  /** Between the lines of a row that wraps. */
  lineGap: number;
}

function takesRoom(element: Element): boolean {
  const {display, position} = getComputedStyle(element);
  return display !== 'none' && position !== 'absolute' && position !== 'fixed';
}

function boxOf(element: Element): Box[] {
  if (element.childElementCount < 2) return [];
  const {display, flexDirection, flexWrap, direction, rowGap, columnGap} = getComputedStyle(element);
  const [betweenRows, betweenColumns] = [parseFloat(rowGap) || 0, parseFloat(columnGap) || 0];
  if (!display.endsWith('flex') || betweenRows + betweenColumns === 0) return [];
  const items = [...element.children].filter(takesRoom);
  const reversed = flexDirection.endsWith('reverse');
  if (flexDirection.startsWith('column'))
    return [{items, side: reversed ? 'top' : 'bottom', gap: betweenRows, lineGap: 0}];
  const side = reversed === (direction === 'rtl') ? 'right' : 'left';
  return [{items, side, gap: betweenColumns, lineGap: flexWrap === 'nowrap' ? 0 : betweenRows}];
}

/** The items of a row that stand before its last line. Lines have begun where an item lies wholly below the one before. */
function aboveLastLine(items: Element[]): Element[] {
  const places = items.map(item => item.getBoundingClientRect());
  const lastLineAt = places.findLastIndex((place, index) => index > 0 && place.top >= places[index - 1]!.bottom);
  return items.slice(0, Math.max(0, lastLineAt));
}

function imitateFlexGap(): void {
  // By attribute and rule, because React owns each element's class and style.
  const sheet = document.head.appendChild(document.createElement('style')).sheet!;
  const rules = new Set<string>();

  /** Reads first and writes afterwards, so that the page is laid out once. */
  function widen(margins: {item: Element; side: Side; gap: number}[]): void {
    const widths = margins.map(
      ({item, side, gap}) => gap + (parseFloat(getComputedStyle(item).getPropertyValue(`margin-${side}`)) || 0),
    );
    margins.forEach(({item, side}, index) => {
      const rule = `[data-gap-${side}="${widths[index]}"] {margin-${side}: ${widths[index]}px !important}`;
      if (!rules.has(rule)) sheet.insertRule(rule);
      rules.add(rule);
      item.setAttribute(`data-gap-${side}`, String(widths[index]));
    });
  }

  function layOut(): void {
    for (const side of SIDES)
      for (const item of document.querySelectorAll(`[data-gap-${side}]`)) item.removeAttribute(`data-gap-${side}`);
    const boxes = [...document.querySelectorAll('body *')].flatMap(boxOf);
    widen(boxes.flatMap(({items, side, gap}) => items.slice(0, -1).map(item => ({item, side, gap}))));
    const wrapping = boxes.filter(({lineGap}) => lineGap > 0);
    widen(wrapping.flatMap(({items, lineGap: gap}) => aboveLastLine(items).map(item => ({item, side: 'bottom', gap}))));
  }

  let frame = 0;
  const layOutBeforePaint = (): void => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(layOut);
  };
  const changes = {subtree: true, childList: true, characterData: true, attributeFilter: ['class', 'style']};
  new MutationObserver(layOutBeforePaint).observe(document.documentElement, changes);
  window.addEventListener('resize', layOutBeforePaint);
}

if (!hasFlexGap()) imitateFlexGap();

export {};
