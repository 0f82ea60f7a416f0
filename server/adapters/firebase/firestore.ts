import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {gunzipSync, gzipSync} from 'node:zlib';
import {cert, deleteApp, initializeApp, type App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore, type Firestore, type Transaction} from 'firebase-admin/firestore';
import {SECOND} from '#common/domain/time';
import type {FirebaseSettings} from './settings';

/** By path. A document is written again only when its `version` differs. */
export type Documents = Map<string, {version: string} & Record<string, string | number | boolean | null>>;

/** One document a practice, which lists the practice's others. No client may read it. */
const LEDGERS = 'ledgers';
const WRITES_AT_ONCE = 400;
const PING_TIMEOUT = 10 * SECOND;

type Versions = Map<string, string>;

// Packed, because a document holds one megabyte at most.
const pack = (versions: Versions): Buffer => gzipSync(JSON.stringify([...versions]));
const unpack = (packed?: Buffer): Versions => new Map(packed ? JSON.parse(gunzipSync(packed).toString()) : []);

export class FirestoreMirror {
  private readonly app: App;
  private readonly firestore: Firestore;
  private readonly underWay = new Set<Promise<unknown>>();
  private closed = false;

  constructor({account, emulatorHost}: NonNullable<FirebaseSettings['mirror']>) {
    this.app = initializeApp({credential: cert(account)}, randomUUID());
    this.firestore = getFirestore(this.app);
    if (emulatorHost) this.firestore.settings({host: emulatorHost, ssl: false});
  }

  /** Signed here, with the service account's key. */
  customToken(uid: string, claims: object): Promise<string> {
    return getAuth(this.app).createCustomToken(uid, claims);
  }

  /**
   * Makes a practice's documents equal to what `read` gives, and deletes its others. `read` runs while the ledger is
   * locked, so an older revision can never be written over a newer one, by any process and however late.
   */
  async replace(practiceId: string, read: () => Promise<Documents>): Promise<void> {
    const some = (transaction: Transaction): Promise<boolean> => this.writeSome(transaction, practiceId, read);
    while (await this.use(() => this.firestore.runTransaction(some)));
  }

  /** Every practice that has documents, also one that the database no longer knows. */
  async practices(): Promise<string[]> {
    return (await this.use(() => this.firestore.collection(LEDGERS).select().get())).docs.map(ledger => ledger.id);
  }

  async ping(): Promise<void> {
    const late = sleep(PING_TIMEOUT, undefined, {ref: false}).then(() => Promise.reject(new Error('no answer')));
    await Promise.race([this.use(() => this.firestore.collection(LEDGERS).select().limit(1).get()), late]);
  }

  /** Does not wait: in an outage, what is under way takes minutes to give up. */
  close(): void {
    this.closed = true;
    void Promise.allSettled(this.underWay).then(() =>
      Promise.allSettled([this.firestore.terminate(), deleteApp(this.app)]),
    );
  }

  /** A request that meets a terminated client rejects inside the SDK, where nobody can catch it. */
  private use<T>(request: () => Promise<T>): Promise<T> {
    if (this.closed) return Promise.reject(new Error('Firestore is closed'));
    const result = request();
    this.underWay.add(result);
    return result.finally(() => this.underWay.delete(result));
  }

  /** True while there is more to write. */
  private async writeSome(
    transaction: Transaction,
    practiceId: string,
    read: () => Promise<Documents>,
  ): Promise<boolean> {
    const ledger = this.firestore.collection(LEDGERS).doc(practiceId);
    const versions = unpack((await transaction.get(ledger)).get('versions') as Buffer | undefined);
    const wanted = await read();
    const paths = new Set([...versions.keys(), ...wanted.keys()]);
    const outdated = [...paths].filter(path => versions.get(path) !== wanted.get(path)?.version);
    if (outdated.length === 0) return false;

    for (const path of outdated.slice(0, WRITES_AT_ONCE)) {
      const fields = wanted.get(path);
      if (fields) {
        transaction.set(this.firestore.doc(path), fields);
        versions.set(path, fields.version);
      } else {
        transaction.delete(this.firestore.doc(path));
        versions.delete(path);
      }
    }
    if (versions.size > 0) transaction.set(ledger, {versions: pack(versions)});
    else transaction.delete(ledger);
    return outdated.length > WRITES_AT_ONCE;
  }
}
