import {chooseFiles} from '../camera/chooseFiles.web';
import type {ChosenFile} from '../types';

export async function pickFile(endings: readonly string[], mostBytes: number): Promise<ChosenFile | undefined> {
  const [file] = await chooseFiles({accept: endings.join()});
  return file && {name: file.name, bytes: file.size > mostBytes ? null : await file.arrayBuffer()};
}
