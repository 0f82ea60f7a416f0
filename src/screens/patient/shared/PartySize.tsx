import type {ComponentProps, ReactElement} from 'react';
import {LIMITS} from '#common/domain/limits';
import {useWords} from '#common/i18n';
import {Segmented} from '#components/fields/Segmented';

const SIZES = Array.from({length: LIMITS.persons}, (_, index) => ({value: index + 1, label: String(index + 1)}));

export function PartySize(props: Omit<ComponentProps<typeof Segmented<number>>, 'label' | 'options'>): ReactElement {
  return <Segmented {...props} label={useWords()('wait.join.persons')} options={SIZES} fill />;
}
