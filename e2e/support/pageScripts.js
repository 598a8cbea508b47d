// Runs in the browser page. It is plain JavaScript, because it is injected without a build step.

const MIN_CONTRAST = 4.5;
const TOLERANCE_PX = 1.5;

/** The visible elements that hold app text. Icons use another font, and the map draws its own labels. */
function findTextElements() {
  return [...document.querySelectorAll('#root *')].filter(
    (element) =>
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '') &&
      element.checkVisibility({ opacityProperty: true }) &&
      getComputedStyle(element).fontFamily.includes('Figtree') &&
      !element.closest('[data-testid="map"]'),
  );
}

function getTextRect(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect();
}

function findAncestor(element, predicate) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
    if (predicate(getComputedStyle(ancestor))) return ancestor;
  }
  return null;
}

function getLuminance(cssColor) {
  const [red, green, blue] = cssColor
    .match(/[\d.]+/g)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(element) {
  const background = findAncestor(element, (style) => style.backgroundColor.startsWith('rgb('));
  const luminances = [getComputedStyle(element).color, getComputedStyle(background).backgroundColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function isClipped(element) {
  if (findAncestor(element, (style) => style.overflowX === 'auto')) return false;
  const { left, right } = getTextRect(element);
  const box = (element.closest('button, a') ?? document.body).getBoundingClientRect();
  const isOutside =
    left < Math.max(0, box.left) - TOLERANCE_PX || right > Math.min(innerWidth, box.right) + TOLERANCE_PX;
  return isOutside || element.scrollWidth > element.clientWidth + TOLERANCE_PX;
}

function isWrappedTime(element) {
  const isWrapped = getTextRect(element).height > 2 * parseFloat(getComputedStyle(element).fontSize);
  return isWrapped && /^\d\d:\d\d$/.test(element.textContent);
}

/** Toasts, sheets and dialogs cover other text by design, so only text in one layer is compared. */
function getLayer(element) {
  return findAncestor(element, (style) => style.overflowY === 'auto' || ['absolute', 'fixed'].includes(style.position));
}

function isOverlapping(first, second) {
  if (first.contains(second) || second.contains(first) || getLayer(first) !== getLayer(second)) return false;
  const [firstRect, secondRect] = [getTextRect(first), getTextRect(second)];
  const width = Math.min(firstRect.right, secondRect.right) - Math.max(firstRect.left, secondRect.left);
  const height = Math.min(firstRect.bottom, secondRect.bottom) - Math.max(firstRect.top, secondRect.top);
  return width > TOLERANCE_PX && height > TOLERANCE_PX;
}

/** Lists the text that is clipped, overlapping, untranslated or too faint. */
window.findTextFaults = () =>
  findTextElements().flatMap((element, index, elements) => {
    const text = element.textContent;
    const overlapped = elements.slice(index + 1).find((other) => isOverlapping(element, other));
    return [
      isWrappedTime(element) && `wrapped time: ${text}`,
      isClipped(element) && `clipped: ${text}`,
      overlapped && `overlaps "${overlapped.textContent}": ${text}`,
      /\{\{|undefined|NaN|^[a-z]+[A-Z]\w+(\.\w+)*$/.test(text) && `untranslated: ${text}`,
      getContrast(element) < MIN_CONTRAST && `contrast ${getContrast(element).toFixed(2)}: ${text}`,
    ].filter(Boolean);
  });

/** Emulates the system text size, which the browser build ignores, with the limits of the app's `Text`. */
window.scaleText = (textScale) => {
  for (const element of document.querySelectorAll(
    '#root [dir=auto]:not([data-scaled]), #root input:not([data-scaled])',
  )) {
    const style = getComputedStyle(element);
    if (!style.fontFamily.includes('Figtree') || element.closest('[role=tablist], [data-testid="map"]')) continue;
    const fontSize = parseFloat(style.fontSize);
    const scale = fontSize >= 20 ? Math.min(textScale, 1.4) : textScale;
    element.style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    element.style.fontSize = `${fontSize * scale}px`;
    element.dataset.scaled = '';
  }
};
