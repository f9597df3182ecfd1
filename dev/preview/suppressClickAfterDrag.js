const MAX_TAP_DISTANCE = 10;

/** On a phone a swipe or a long press cancels the tap. A mouse would still send its click. */
export function suppressClickAfterDrag() {
  let startPoint = { x: 0, y: 0 };

  function recordStartPoint(event) {
    startPoint = { x: event.clientX, y: event.clientY };
  }

  function stopDragClick(event) {
    const distance = Math.hypot(event.clientX - startPoint.x, event.clientY - startPoint.y);
    const isPointerClick = event.detail > 0;
    // After a long press, the screen that it opened hides the target.
    const isTargetHidden = !event.target.checkVisibility();
    if (isPointerClick && (distance > MAX_TAP_DISTANCE || isTargetHidden)) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordStartPoint, { capture: true });
  window.addEventListener('click', stopDragClick, { capture: true });
}
