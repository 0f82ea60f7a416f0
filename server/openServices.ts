import type {DestinationStream} from 'pino';
import {openServerKeys} from './adapters/crypto/serverKeys';
import {Tokens} from './adapters/crypto/tokens';
import {createMailer, type Mailer} from './adapters/mail';
import {automaticBackups} from './backup/automatic';
import type {Config} from './config';
import {systemClock, type Clock} from './core/clock';
import type {Consumer} from './core/feature';
import {createLog} from './core/log';
import type {Services} from './core/services';
import type {Use} from './db/database';
import {refuseLostData} from './db/wayBack';
import {openDatabase} from './db/open';
import {Owners} from './db/owners';
import {Store} from './db/store';
import {features} from './features';

export interface ServiceOptions {
  clock?: Clock;
  logTo?: DestinationStream;
  mailer?: Mailer;
  use?: Use;
}

export interface OpenServices {
  services: Services;
  consumers: Consumer[];
  close: () => Promise<void>;
}

export const ownUrl = ({host, tls}: Config, port: number): string =>
  `${tls ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** The database, keys and features, without HTTP or background work. */
export async function openServices(config: Config, options: ServiceOptions = {}): Promise<OpenServices> {
  const {clock = systemClock, logTo, use = 'beside'} = options;
  const log = createLog(config.logLevel, logTo);
  const database = await openDatabase(config, log, use, clock());
  const closers: (() => unknown)[] = [() => database.close()];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0)) await closer();
  };
  try {
    await refuseLostData(config, database.db);
    const keys = await openServerKeys(database.db, config.masterKeyFile);
    const services: Services = {
      config,
      clock,
      log,
      database,
      keys,
      store: new Store(database, keys, clock, config),
      owners: new Owners(database.db),
      tokens: new Tokens(keys.derive('tokens')),
      mailer: options.mailer ?? createMailer(config),
      publicUrl: config.publicUrl ?? ownUrl(config, config.port),
      onClose: closer => closers.unshift(closer),
    };
    for (const feature of features) feature.checkSettings?.(services);
    const consumers = [...features, automaticBackups].flatMap(feature => feature.consumers?.(services) ?? []);
    services.store.events.wire(features, consumers);
    return {services, consumers, close};
  } catch (error) {
    await close();
    throw error;
  }
}
