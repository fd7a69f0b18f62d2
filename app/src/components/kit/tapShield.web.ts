let shield: HTMLElement | undefined;

/**
 * Covers the tapped spot for a moment, so that a second tap reaches no field or link either.
 * Tools that drive a browser see the cover and wait for it, so their quick clicks all count.
 */
export function shieldSpot(x: number, y: number, radius: number, milliseconds: number): void {
  shield?.remove();
  const cover = (shield = document.createElement('div'));
  const side = `${2 * (radius + 1)}px`;
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${x - window.scrollX}px`,
    top: `${y - window.scrollY}px`,
    width: side,
    height: side,
    transform: 'translate(-50%, -50%)',
    zIndex: String(2 ** 31 - 1),
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The focus stays where the first tap put it.
  cover.addEventListener('mousedown', (event) => event.preventDefault());
  document.body.append(cover);
  setTimeout(() => cover.remove(), milliseconds + 1);
}
