import {useEffect} from 'react';
import {useDevice, type SavedPractice} from '#common/client/identity';
import {usePractice} from '../practice';

const MOST_SAVED = 20;

export function forgetPractice(code: string): void {
  useDevice.setState(({savedPractices}) => ({savedPractices: savedPractices.filter(saved => saved.code !== code)}));
}

/** The latest comes first. */
export function savePractice(practice: SavedPractice): void {
  useDevice.setState(({savedPractices}) => ({
    savedPractices: [practice, ...savedPractices.filter(({code}) => code !== practice.code)].slice(0, MOST_SAVED),
  }));
}

export function useSavePractice(): void {
  const {code, name, city, phone} = usePractice();
  useEffect(() => savePractice({code, name, city, phone}), [code, name, city, phone]);
}
