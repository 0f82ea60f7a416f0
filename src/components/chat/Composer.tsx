import {useImperativeHandle, useRef, type ReactElement, type ReactNode} from 'react';
import type {TextInput, TextInputKeyPressEvent} from 'react-native';
import {useWords} from '#common/i18n';
import {useGrowing} from '#common/platform/input/growing';
import {makeStyles, useLayout, useTheme} from '#common/theme';
import {TextField, type TextFieldProps} from '#components/fields/TextField';
import {BottomBar} from '#components/screen/BottomBar';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Touchable} from '#components/ui/Touchable';
import {webProps} from '#components/ui/webProps';

interface Props extends Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error' | 'ref' | 'autoFocus'> {
  onSend: () => void;
  busy?: boolean;
  /** Above the field. */
  children?: ReactNode;
}

/** The field at the foot of a chat. On a desk Enter sends, and Shift+Enter starts a new line. */
export function Composer({onSend, busy, children, ref, ...field}: Props): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const {colors} = useTheme();
  const enterSends = useLayout() === 'wide';
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useGrowing(input, field.value);

  function handleKey(event: TextInputKeyPressEvent): void {
    const {key, shiftKey, isComposing} = event.nativeEvent as KeyboardEvent;
    if (!enterSends || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <BottomBar style={styles.bar}>
      <Stack gap="s" style={styles.column}>
        {children}
        <Row align="flex-end">
          <Stack grow>
            <TextField
              {...field}
              ref={input}
              hideLabel
              multiline
              placeholder={field.label}
              style={styles.field}
              {...webProps({onKeyPress: handleKey, rows: 1})}
            />
          </Stack>
          <Touchable
            aria-label={t('common.send')}
            aria-busy={busy}
            onPress={onSend}
            feedback={{hover: colors.brandPressed, pressed: colors.brandPressed}}
            style={styles.send}
          >
            <Icon name={busy ? 'loader' : 'send'} color="onBrand" />
          </Touchable>
        </Row>
      </Stack>
    </BottomBar>
  );
}

const useStyles = makeStyles(({colors, space, size, radius, density}) => ({
  bar: {backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline},
  column: {
    width: '100%',
    maxWidth: size.page + 2 * space.l,
    alignSelf: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  field: {minHeight: size.control, maxHeight: 140, paddingVertical: density === 'patient' ? 13 : size.control / 2 - 12},
  send: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.brand,
  },
}));
