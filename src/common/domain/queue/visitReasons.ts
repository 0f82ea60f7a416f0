import {STARTER_KINDS} from '../booking/starterKinds';
import type {Language} from '../languages';
import {STARTER_REASONS, translatedBy} from './starterReasons';

const KNOWN = [...STARTER_REASONS, ...Object.values(STARTER_KINDS).map(({name}) => name)];

/** A ticket's reason, which is one of the practice's list or a checked-in booking's kind. */
export const reasonInWords = (reason: string, language: Language): string => translatedBy(KNOWN, reason, language);
