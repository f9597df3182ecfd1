const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, and a finger's swipe does not. This makes the mouse a finger. */
export function suppressClickAfterDrag() {
  let startPoint = { x: 0, y: 0 };

  function recordStartPoint(event) {
    startPoint = { x: event.clientX, y: event.clientY };
  }

  function stopDragClick(event) {
    const distance = Math.hypot(event.clientX - startPoint.x, event.clientY - startPoint.y);
    const isPointerClick = event.detail > 0;
    if (isPointerClick && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordStartPoint, { capture: true });
  window.addEventListener('click', stopDragClick, { capture: true });
}
