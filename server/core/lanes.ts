/** Work with the same key runs one after another, in order. */
export class Lanes {
  private readonly last = new Map<string, Promise<void>>();

  /** Gives the function that lets the next one in. */
  async enter(key: string): Promise<() => void> {
    const before = this.last.get(key);
    let leave = (): void => {};
    const own = new Promise<void>(resolve => (leave = resolve));
    this.last.set(key, own);
    await before;
    return () => {
      if (this.last.get(key) === own) this.last.delete(key);
      leave();
    };
  }

  async run<Value>(key: string, work: () => Promise<Value>): Promise<Value> {
    const leave = await this.enter(key);
    return work().finally(leave);
  }
}
