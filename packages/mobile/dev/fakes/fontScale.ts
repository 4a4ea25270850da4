// The system's text size, which react-native-web does not implement.
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '#root :is([dir=auto], [dir=auto] span, input, textarea)';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
  stateNode: unknown;
}

/** react-native-web does not pass the scaling props to the DOM, so they are read from React. */
function getMaxFontScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

/** Scales the text that mounts from now on, up to its `maxFontSizeMultiplier` as on a phone. */
export function applyFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function scaleNewElements(): void {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }

  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(scaleNewElements).observe(document.body, { childList: true, subtree: true });
}
