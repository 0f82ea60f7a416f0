import type {FieldBinding} from '#common/data/useFields';
import type {FormField} from '#common/domain/requests/formFields';

/** The error and focus target of a part of one question, by its path: `options.2.label`. */
export type BindPart = (part: string) => FieldBinding;

/** Those that can have a problem. */
export const partsOf = ({options = []}: FormField): string[] => [
  ...['label', 'unit', 'options', 'showIf.key', 'showIf.anyOf'],
  ...options.map((_, index) => `options.${index}.label`),
];
