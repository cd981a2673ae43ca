const OWNS_ARROWS = 'input, textarea, [role="slider"]';

export const listenForKeys = (take: (key: string) => boolean): (() => void) => {
  const onKeyDown = (event: KeyboardEvent): void => {
    const isChord = event.ctrlKey || event.metaKey || event.altKey;
    if (isChord || event.repeat) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    if (document.activeElement?.matches(OWNS_ARROWS)) return;
    if (!take(event.key.toLowerCase())) return;
    // Or Space would also press whichever button was clicked last.
    event.preventDefault();
    event.stopPropagation();
  };
  window.addEventListener('keydown', onKeyDown, true);
  return () => window.removeEventListener('keydown', onKeyDown, true);
};
