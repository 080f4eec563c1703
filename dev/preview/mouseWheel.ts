/**
 * Scrolls pages with the mouse wheel. Gesture Handler reads a wheel event as a finger that moves
 * by its delta, and ignores one whose legacy `wheelDeltaY` is a multiple of 120, as a mouse's is.
 */
export function installMouseWheel(): void {
  document.addEventListener(
    'wheel',
    (event) => {
      const { target, clientX, clientY, deltaX, deltaY } = event;
      const isOverPages = target instanceof Element && target.closest('[data-testid=page-surface]');
      if (!event.isTrusted || !isOverPages) return;
      event.stopPropagation();
      const common = { bubbles: true, clientX, clientY, wheelDeltaY: 1 };
      // The first event starts the gesture, and the second moves it.
      target.dispatchEvent(new WheelEvent('wheel', common));
      target.dispatchEvent(
        new WheelEvent('wheel', { ...common, deltaX: -deltaX, deltaY: -deltaY }),
      );
    },
    { capture: true },
  );
}
