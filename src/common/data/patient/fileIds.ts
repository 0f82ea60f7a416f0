import {newId} from '#common/platform/storage/ids';

/** It names its practice, and can be told from any other text, so nothing else needs to know where a body has its files. */
export const newFileId = (code: string): string => `file-${code}-${newId()}`;

export const practiceOfFile = (id: string): string => id.split('-')[1] ?? '';

export const fileIdsIn = (value: unknown): string[] => JSON.stringify(value)?.match(/file-\w{6}-[\da-f-]{36}/g) ?? [];
