import {useImperativeHandle, useRef, useState, type ReactElement, type Ref} from 'react';
import {View, type TextInput} from 'react-native';
import type {Focusable} from '#common/data/useFields';
import {
  countPoints,
  MOST_SIGNATURE_POINTS,
  SIGNATURE_BOX,
  withPoint,
  type Signature,
  type Stroke,
} from '#common/domain/requests/signature';
import {useWords} from '#common/i18n';
import {PenSurface} from '#common/platform/input/pen';
import {useBoxStyles} from '#components/fields/boxStyles';
import {Field, type FieldProps} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {SIGNATURE_SHAPE, SignatureLines} from './SignatureLines';

interface PadProps extends FieldProps {
  strokes: Stroke[];
  onChange: (strokes: Stroke[]) => void;
}

function Pad({strokes, onChange, ...field}: PadProps): ReactElement {
  const t = useWords();
  const styles = useBoxStyles();
  const scale = useRef(1);
  // Several moves can come between two draws.
  const underPen = useRef<Stroke>(undefined);
  const [shown, setShown] = useState<Stroke>();

  function draw(stroke: Stroke | undefined, x: number, y: number): void {
    if (!stroke || countPoints([...strokes, stroke]) >= MOST_SIGNATURE_POINTS) return;
    underPen.current = withPoint(stroke, x * scale.current, y * scale.current);
    setShown(underPen.current);
  }

  function lift(): void {
    if (underPen.current) onChange([...strokes, underPen.current]);
    underPen.current = undefined;
    setShown(undefined);
  }

  return (
    <Field
      {...field}
      hint={t('signature.hint')}
      error={field.error && (strokes.length > 0 ? field.error : t('signature.missing'))}
    >
      {described => (
        <View
          accessible
          role="img"
          {...described}
          style={[
            styles.box,
            SIGNATURE_SHAPE,
            {paddingHorizontal: 0, paddingVertical: 0},
            Boolean(field.error) && styles.invalid,
          ]}
          onLayout={({nativeEvent: {layout}}) => (scale.current = SIGNATURE_BOX.width / layout.width)}
        >
          <PenSurface onDown={(x, y) => draw([], x, y)} onMove={(x, y) => draw(underPen.current, x, y)} onUp={lift}>
            <SignatureLines strokes={shown ? [...strokes, shown] : strokes} />
          </PenSurface>
        </View>
      )}
    </Field>
  );
}

interface Props extends FieldProps {
  value: Signature | undefined;
  onChange: (value: Signature) => void;
  ref?: Ref<Focusable>;
}

/** Whoever cannot draw, as with a keyboard or a screen reader, types their name. */
export function SignatureField({value = {strokes: []}, onChange, ref, ...field}: Props): ReactElement {
  const t = useWords();
  const typing = useRef<TextInput>(null);
  const otherWay = useRef<View>(null);
  useImperativeHandle(ref, () => ({focus: () => (typing.current ?? otherWay.current)?.focus()}));
  const isTyped = 'typedName' in value;
  return (
    <Stack gap="xs">
      {isTyped ? (
        <TextField
          {...field}
          ref={typing}
          hint={t('signature.typedHint')}
          keypad="name"
          value={value.typedName}
          onChangeText={typedName => onChange({typedName})}
        />
      ) : (
        <Pad {...field} strokes={value.strokes} onChange={strokes => onChange({strokes})} />
      )}
      <Row wrap justify="space-between">
        <Button
          ref={otherWay}
          small
          variant="quiet"
          label={t(isTyped ? 'signature.draw' : 'signature.type')}
          onPress={() => onChange(isTyped ? {strokes: []} : {typedName: ''})}
        />
        {!isTyped && (
          <Button small variant="quiet" label={t('signature.clear')} onPress={() => onChange({strokes: []})} />
        )}
      </Row>
    </Stack>
  );
}
