import type {Services} from './services';

/** Something that a feature makes once for each server, when it is first needed. */
export function perServer<Value>(make: (services: Services) => Value): (services: Services) => Value {
  const made = new WeakMap<Services, Value>();
  return services => {
    if (!made.has(services)) made.set(services, make(services));
    return made.get(services) as Value;
  };
}
