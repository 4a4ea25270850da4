// An inverted FlashList is flipped with a transform, which also flips the mouse wheel's direction.

function isInvertedScrollView(target: EventTarget): target is HTMLElement {
  if (!(target instanceof HTMLElement)) {
    return false;
  }
  const { overflowY, transform } = getComputedStyle(target);
  return overflowY === 'auto' && new DOMMatrix(transform).d < 0;
}

export function correctInvertedScrolling(): void {
  document.addEventListener(
    'wheel',
    event => {
      const scrollView = event.composedPath().find(isInvertedScrollView);
      if (scrollView) {
        event.preventDefault();
        scrollView.scrollTop -= event.deltaY;
      }
    },
    { passive: false },
  );
}
