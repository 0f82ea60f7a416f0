/** Version 4, by RFC 9562. */
Crypto.prototype.randomUUID ??= () => {
  const digit = (least: number, count: number): string =>
    (least + (crypto.getRandomValues(new Uint8Array(1))[0]! % count)).toString(16);
  const uuid = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, x => (x === 'x' ? digit(0, 16) : digit(8, 4)));
  return uuid as ReturnType<Crypto['randomUUID']>;
};

export {};
