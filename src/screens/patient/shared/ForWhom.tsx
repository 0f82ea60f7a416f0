import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {useDevice, type Person} from '#common/client/identity';
import {findPerson, forgetPerson} from '#common/data/patient/people';
import {writeDate} from '#common/domain/input/typed';
import {useWords} from '#common/i18n';
import {Field} from '#components/fields/Field';
import {Button} from '#components/ui/Button';
import {Chip} from '#components/ui/Chip';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {webProps} from '#components/ui/webProps';

/** As a form's fields hold it. */
export type TypedPerson = Required<Person>;

const asTyped = ({name, birthDate}: Person): TypedPerson => ({name, birthDate: birthDate ? writeDate(birthDate) : ''});

/** What a new form starts with. */
export function lastPerson(): TypedPerson {
  const {people, typedName} = useDevice.getState();
  return asTyped(findPerson(people, typedName) ?? {name: typedName});
}

interface Props {
  /** What the name field holds. */
  name: string;
  onChoose: (person: TypedPerson) => void;
  /** Without the button that forgets a person. */
  brief?: boolean;
}

/** Stands above a name field, and fills it in with one press. */
export default function ForWhom({name, onChoose, brief}: Props): ReactElement | null {
  const t = useWords();
  const people = useDevice(device => device.people);
  const chosen = findPerson(people, name);

  // A remembered date of birth must not stay under a name that was typed over its person's.
  const hadBirthDate = useRef(false);
  const dropBirthDate = useEffectEvent(() => onChoose(asTyped({name})));
  useEffect(() => {
    if (hadBirthDate.current && !chosen) dropBirthDate();
    hadBirthDate.current = chosen?.birthDate !== undefined;
  }, [chosen]);

  if (people.length === 0) return null;
  const clear = (): void => onChoose(asTyped({name: ''}));
  return (
    <Stack gap="xs">
      <Field label={t('family.forWhom')}>
        {described => (
          <Row wrap role="group" {...described}>
            {people.map(person => (
              <Chip
                key={person.name}
                label={person.name}
                chosen={person === chosen}
                {...webProps({'aria-pressed': person === chosen})}
                onPress={() => onChoose(asTyped(person))}
              />
            ))}
            <Chip
              label={t('family.someoneElse')}
              chosen={!chosen}
              {...webProps({'aria-pressed': !chosen})}
              onPress={() => chosen && clear()}
            />
          </Row>
        )}
      </Field>
      {chosen && !brief && (
        <Row>
          <Button
            small
            variant="quiet"
            label={t('family.forget', {name: chosen.name})}
            onPress={() => {
              forgetPerson(chosen.name);
              clear();
            }}
          />
        </Row>
      )}
    </Stack>
  );
}
