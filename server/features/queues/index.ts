import {randomUUID} from 'node:crypto';
import type {Feature} from '../../core/feature';

export const queues: Feature = {
  listeners: {
    practice_created: scope =>
      scope
        .insert('queues', {id: randomUUID(), name: 'Sprechstunde', avgMinutes: 10, open: true, sortIndex: scope.rev})
        .execute(),
  },
};
