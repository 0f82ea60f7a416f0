import type {Message} from '../../../src/common/contract/chat';
import type {Language} from '../../../src/common/domain/languages';
import type {Instant} from '../../../src/common/domain/time';
import type {Sealed} from '../../adapters/crypto/seal';
import {keptFor} from '../../core/retention';
import {RETENTION} from '../../../src/common/domain/time';

declare module '../../adapters/database/tables' {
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
