import { Dimensions, type TextProps } from 'react-native';

import { getAncestorProps } from './componentProps';

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

let fontScale = 1;
const scaledElements = new Set<HTMLElement>();
const originalStyles = new WeakMap<HTMLElement, Pick<CSSStyleDeclaration, 'fontSize' | 'lineHeight'>>();

/** Returns the scale that the nearest `allowFontScaling` or `maxFontSizeMultiplier` prop allows for `element`. */
function getAllowedScale(element: HTMLElement): number {
  for (const { allowFontScaling, maxFontSizeMultiplier } of getAncestorProps<TextProps>(element)) {
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
  }
  return fontScale;
}

function scaleNewText(): void {
  for (const element of Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))) {
    if (scaledElements.has(element)) continue;
    scaledElements.add(element);
    originalStyles.set(element, { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight });
    const scale = getAllowedScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

const newTextObserver = new MutationObserver(scaleNewText);

/** Makes `useWindowDimensions` report the emulated scale. Call it before any component subscribes to `Dimensions`. */
export function installFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

/** Emulates the phone's text size setting: 1 is the default size and 2 is 200%. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  newTextObserver.disconnect();
  scaledElements.forEach((element) => Object.assign(element.style, originalStyles.get(element)));
  scaledElements.clear();
  if (scale !== 1) {
    scaleNewText();
    newTextObserver.observe(document.body, { childList: true, subtree: true });
  }
  visualViewport?.dispatchEvent(new Event('resize'));
}
