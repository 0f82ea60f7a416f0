import {isLoopback} from '#server/config';

const MOST_SOCKETS = 50_000;
const MOST_OF_AN_ADDRESS = 500;

/** The open sockets of one kind of client, in all and by address. */
export class SocketCount {
  private readonly byAddress = new Map<string, number>();
  private all = 0;

  /** Gives the way to free the place again, or nothing where there is none. */
  takePlace(address: string): (() => void) | undefined {
    const open = this.byAddress.get(address) ?? 0;
    if (this.all >= MOST_SOCKETS || (open >= MOST_OF_AN_ADDRESS && !isLoopback(address))) return undefined;
    this.change(address, 1);
    return () => this.change(address, -1);
  }

  private change(address: string, by: number): void {
    const open = (this.byAddress.get(address) ?? 0) + by;
    this.all += by;
    if (open > 0) this.byAddress.set(address, open);
    else this.byAddress.delete(address);
  }
}
