import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {FieldBinding} from '#common/data/useFields';
import {LIMITS} from '#common/domain/limits';
import {useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';

interface Props extends FieldBinding {
  label: string;
  hint: string;
  /** One medicine a line. */
  value: string;
  onChangeText: (value: string) => void;
}

/** A field for each medicine. */
export function Medicines({value, onChangeText, ...first}: Props): ReactElement {
  const t = useWords();
  const [added, setAdded] = useState<number>();
  const lines = value.split('\n');
  const replace = (index: number, ...others: string[]): void =>
    onChangeText(lines.flatMap((line, at) => (at === index ? others : line)).join('\n'));

  function add(): void {
    setAdded(lines.length);
    onChangeText(`${value}\n`);
  }

  return (
    <Stack gap="m">
      {lines.map((line, index) => (
        <Row key={index} align="flex-end">
          <View style={FILL}>
            <TextField
              {...(index === 0 ? first : {label: t('requests.medicine', {number: index + 1})})}
              value={line}
              onChangeText={typed => replace(index, typed)}
              autoFocus={index === added}
              autoCorrect={false}
            />
          </View>
          {index > 0 && (
            <IconButton
              icon="x"
              label={t('requests.removeMedicine', {number: index + 1})}
              onPress={() => replace(index)}
            />
          )}
        </Row>
      ))}
      {lines.length < LIMITS.medicines && (
        <Row>
          <Button small variant="quiet" icon="plus" label={t('requests.addMedicine')} onPress={add} />
        </Row>
      )}
    </Stack>
  );
}

const FILL = {flex: 1};
