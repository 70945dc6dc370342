// A browser clicks whatever is under a lifted finger, such as the menu that a long press has just opened.
// A phone delivers a touch only to the view in which it began.
document.addEventListener('touchend', (event) => {
  const touch = event.changedTouches[0];
  const element = touch && document.elementFromPoint(touch.clientX, touch.clientY);
  const { target } = event;
  if (
    event.cancelable &&
    element &&
    target instanceof Node &&
    !element.contains(target) &&
    !target.contains(element)
  ) {
    event.preventDefault();
  }
});
