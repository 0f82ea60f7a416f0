// Messages between a patient and the practice.
import type {Feature} from '#server/core/feature';
import {chat} from './messages';
import {savedReplies} from './savedReplies';

export const chatFeatures: Feature[] = [chat, savedReplies];

export {findThread, listMessages, openThread, sendToPatient, type Correspondent} from './messages/messages';
export {listThreads} from './messages/threads';
export {withdrawMessage} from './messages/withdraw';
