const stopRepeatedClick = (event) => {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
};

/** A browser closes a screen at once, so the second tap of a double tap would hit the one below. */
export const ignoreSecondTap = () =>
  window.addEventListener('click', stopRepeatedClick, { capture: true, once: true });
