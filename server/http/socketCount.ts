import {isLoopback} from '#server/config';

const MOST_SOCKETS = 50_000;

/** The open sockets of one kind of client, in all and by address. */
export class SocketCount {
  private readonly byHolder = new Map<string, number>();
  private all = 0;

  constructor(private readonly mostOfOne: number) {}

  /** Gives the way to free the place again, or nothing where there is none. Each practice at an address counts apart. */
  takePlace(address: string, practiceId = ''): (() => void) | undefined {
    const holder = `${address} ${practiceId}`;
    const open = this.byHolder.get(holder) ?? 0;
    if (this.all >= MOST_SOCKETS || (open >= this.mostOfOne && !isLoopback(address))) return undefined;
    this.change(holder, 1);
    return () => this.change(holder, -1);
  }

  private change(holder: string, by: number): void {
    const open = (this.byHolder.get(holder) ?? 0) + by;
    this.all += by;
    if (open > 0) this.byHolder.set(holder, open);
    else this.byHolder.delete(holder);
  }
}
