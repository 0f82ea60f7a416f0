import type {Event} from '#server/core/events';
import type {Consumer, Feature, Listeners} from '#server/core/feature';
import type {Scope} from './scope';

/** Knows who hears which event: listeners inside its transaction, consumers through the outbox. */
export class EventRouter {
  private listeners: Listeners[] = [];
  private consumers: Consumer[] = [];

  wire(features: Feature[], consumers: Consumer[]): void {
    this.listeners = features.flatMap(feature => feature.listeners ?? []);
    this.consumers = consumers;
  }

  consumersOf({type}: Event): Consumer[] {
    return this.consumers.filter(({events}) => events.includes(type));
  }

  /** Runs the listeners, and returns the consumers that want the event. */
  async raise(scope: Scope, event: Event): Promise<Consumer[]> {
    for (const listeners of this.listeners) await listeners[event.type]?.(scope, event as never);
    const wanting: Consumer[] = [];
    for (const consumer of this.consumersOf(event)) {
      if (!consumer.wants || (await consumer.wants(scope, event))) wanting.push(consumer);
    }
    return wanting;
  }
}
