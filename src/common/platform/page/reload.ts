/** On a phone, drawing the screen anew is all it takes. */
export function reloadPage(): void {}
