import type {Message} from '#common/contract/chat';
import type {Language} from '#common/domain/languages';
import {RETENTION, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {keptFor} from '#server/db/retention';

declare module '#server/db/tables' {
  interface Tables {
    /** Lives as long as its last message. */
    threads: {
      id: string;
      practiceId: string;
      deviceRef: string;
      language: Language | null;
      automatic: boolean;
      lastPosition: number;
      lastMessageId: string | null;
      /** The patient's last message. The name is kept there alone, so that no reply can make it last longer. */
      namingMessageId: string | null;
      rev: number;
      expiresAt: Instant;
    };
    messages: {
      id: string;
      practiceId: string;
      threadId: string;
      deviceRef: string;
      position: number;
      sender: Message['from'];
      patientName: Sealed<string> | null;
      content: Sealed<Pick<Message, 'body' | 'preset'>>;
      automatic: boolean;
      read: boolean;
      clientId: string | null;
      sentAt: Instant;
      expiresAt: Instant;
    };
  }
}

export const chatExpiry = keptFor(RETENTION);
