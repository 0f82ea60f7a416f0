import type {Language} from '#common/domain/languages';
import {ar} from './ar';
import {de} from './de';
import {en} from './en';
import {fr} from './fr';
import {it} from './it';
import {tr} from './tr';
import type {MessageWords} from './types';
import {uk} from './uk';

export const MESSAGE_WORDS: Record<Language, MessageWords> = {de, en, fr, it, tr, uk, ar};
