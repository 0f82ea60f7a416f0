import {firestoreRoutes, MIRROR_PATHS, type FirestoreSession} from '#common/contract/firestore';
import {practiceRoutes} from '#common/contract/practices';
import {MINUTE, SECOND} from '#common/domain/time';
import {signInToMirror, signOutOfMirror, type MirrorSession} from '#common/platform/firebase/firestore';
import {call} from '../call';
import {serverNow} from '../connection';
import {backoff, type Listener, type Transport, type Update} from './transport';

interface Followed {
  listener: Listener;
  /** Of the last view that the socket brought. */
  rev: number;
  /** The topic is a ticket, or a chat that has begun. */
  isRecord: boolean;
  stop?: () => void;
}

const MIRRORED = {patient: /^(tickets\/[\w-]+|practices\/\w+(\/messages)?)$/, staff: /^(tickets\/[\w-]+|queues)$/};
const LONGEST_BACKOFF = 5 * MINUTE;

const showsRecord = (topic: string, update: Update): boolean =>
  'view' in update && (topic.startsWith('tickets/') || Boolean((update.view as {items?: unknown[]}).items?.length));

/**
 * Listens to the mirror, whose documents hold no names or texts: a change means that the view must be fetched.
 * The socket is needed for other topics anyway and keeps these too, because a listener cannot tell a quiet queue from
 * a mirror that the server cannot reach. Whichever is first brings the news.
 */
export class FirestoreTransport implements Transport {
  private readonly topics = new Map<string, Followed>();
  private readonly practiceIds = new Map<string, string>();
  private signedIn?: {session: FirestoreSession; mirror: MirrorSession};
  private state: 'idle' | 'signing in' | 'ended' = 'idle';
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(
    private readonly identity: keyof typeof MIRRORED,
    private readonly socket: Transport,
  ) {}

  get connected(): boolean {
    return this.socket.connected;
  }

  subscribe(topic: string, listener: Listener): () => void {
    if (!MIRRORED[this.identity].test(topic)) return this.socket.subscribe(topic, listener);
    const followed: Followed = {listener, rev: -1, isRecord: topic.startsWith('tickets/')};
    this.topics.set(topic, followed);
    const leaveSocket = this.socket.subscribe(topic, (update, fresh) => {
      if ('rev' in update) followed.rev = update.rev;
      followed.isRecord = showsRecord(topic, update);
      listener(update, fresh);
      this.signInUnlessDue();
    });
    if (this.signedIn) void this.follow(topic, followed);
    this.signInUnlessDue();
    return () => {
      leaveSocket();
      followed.stop?.();
      this.topics.delete(topic);
    };
  }

  wake(): void {
    this.socket.wake();
    // Timers stand still in the background.
    if (!this.signedIn || this.timeToRenewal(this.signedIn.session) <= 0) void this.signIn();
  }

  close(): void {
    this.state = 'ended';
    this.socket.close();
    this.stopListening();
    signOutOfMirror(this.identity).catch(() => {});
  }

  private timeToRenewal({endsAt}: FirestoreSession): number {
    return Date.parse(endsAt) - MINUTE - serverNow();
  }

  /** Signing in makes a Firebase user, so a patient who only looks at a practice does not. */
  private get isWanted(): boolean {
    return [...this.topics.values()].some(({isRecord}) => isRecord || this.identity === 'staff');
  }

  private signInUnlessDue(): void {
    if (!this.timer) void this.signIn();
  }

  private async signIn(): Promise<void> {
    if (this.state !== 'idle') return;
    this.stopListening();
    if (!this.isWanted) return;
    this.state = 'signing in';
    try {
      const {session} = (await call(this.identity, firestoreRoutes.session, {})).answer;
      if (!session) this.state = 'ended';
      if (!session || this.hasEnded()) return;
      const mirror = await signInToMirror(this.identity, session.token);
      if (this.hasEnded()) return;
      this.state = 'idle';
      this.signedIn = {session, mirror};
      this.timer = setTimeout(() => void this.signIn(), Math.max(this.timeToRenewal(session), MINUTE));
      for (const [topic, followed] of this.topics) void this.follow(topic, followed);
    } catch {
      if (this.hasEnded()) return;
      this.state = 'idle';
      this.startOverLater();
    }
  }

  private hasEnded(): boolean {
    return this.state === 'ended';
  }

  private async follow(topic: string, followed: Followed): Promise<void> {
    const {signedIn} = this;
    if (!signedIn) return;
    const path = await this.pathOf(topic, signedIn.session).catch(() => undefined);
    if (!path || this.signedIn !== signedIn || this.topics.get(topic) !== followed) return;
    followed.stop = signedIn.mirror.listen(
      path,
      rev => {
        this.failures = 0;
        if (!this.socket.connected || rev > followed.rev) followed.listener({changed: true});
      },
      // Firestore refused the listener. Fetching the view lets the API say why, and the next sign-in listens again.
      () => followed.listener({changed: true}),
    );
  }

  private async pathOf(topic: string, {uid, practiceId}: FirestoreSession): Promise<string> {
    const [kind, key = '', messages] = topic.split('/');
    if (kind === 'tickets') return MIRROR_PATHS.ticket(key);
    const id = practiceId ?? (await this.practiceIdOf(key));
    return messages ? MIRROR_PATHS.messages(id, uid) : MIRROR_PATHS.queues(id);
  }

  private async practiceIdOf(code: string): Promise<string> {
    const id = this.practiceIds.get(code) ?? (await call('patient', practiceRoutes.lookUp, {params: {code}})).answer.id;
    this.practiceIds.set(code, id);
    return id;
  }

  private startOverLater(): void {
    this.timer = setTimeout(() => void this.signIn(), backoff(this.failures++, SECOND, LONGEST_BACKOFF));
  }

  private stopListening(): void {
    clearTimeout(this.timer);
    this.timer = this.signedIn = undefined;
    for (const followed of this.topics.values()) {
      followed.stop?.();
      followed.stop = undefined;
    }
  }
}
