const MAX_TAP_DISTANCE = 8;

/** A mouse drag ends in a click, which a swipe on a phone does not. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isFromPointer && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
