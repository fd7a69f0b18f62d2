/** On a phone nothing can lie over a modal, so there each control turns the second tap down itself. */
export function shieldSpot(_x: number, _y: number, _reach: number, _milliseconds: number): void {}
