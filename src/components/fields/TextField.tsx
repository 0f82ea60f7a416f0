import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {textWidth, useTheme} from '#common/theme';
import {webProps} from '#components/ui/webProps';
import {useBoxStyles} from './boxStyles';
import {Field, type FieldProps} from './Field';

const EXACT = {autoCapitalize: 'none', autoCorrect: false, spellCheck: false} as const;

const KEYPADS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false, spellCheck: false},
  email: {...EXACT, inputMode: 'email'},
  phone: {...EXACT, inputMode: 'tel'},
  number: {...EXACT, inputMode: 'numeric'},
  // A number pad has no dot or colon on many phones.
  date: {...EXACT, keyboardType: 'numbers-and-punctuation'},
  code: {...EXACT, autoCapitalize: 'characters'},
  search: {...EXACT, inputMode: 'search'},
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  keypad?: keyof typeof KEYPADS;
  /** A field as wide as its answer tells what is wanted. */
  width?: number;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {label, hint, error, optional, hideLabel, keypad = 'text', width, style, ref, ...input} = props;
  const {colors, size, space, scheme, direction} = useTheme();
  const styles = useBoxStyles();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput);
  // What is typed has its own direction; only the words of a placeholder follow the page.
  const dir = input.value ? 'auto' : direction;
  return (
    <Field {...{label, hint, error, optional, hideLabel}} onLabelPress={() => field.current?.focus()}>
      {described => (
        <TextInput
          ref={field}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={scheme}
          submitBehavior={input.multiline ? 'newline' : 'submit'}
          {...webProps({'aria-invalid': Boolean(error), blurOnSubmit: false, dir})}
          {...KEYPADS[keypad]}
          {...described}
          {...input}
          style={[
            styles.box,
            styles.text,
            {width: width ? textWidth(width) : '100%', maxWidth: '100%'},
            input.multiline && {minHeight: size.control * 2, paddingVertical: space.s, textAlignVertical: 'top'},
            Boolean(error) && styles.invalid,
            style,
          ]}
        />
      )}
    </Field>
  );
}
