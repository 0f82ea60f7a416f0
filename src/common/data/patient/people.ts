import {useDevice, type Person} from '#common/client/identity';

const MOST_PEOPLE = 8;

const isNamed =
  (name: string) =>
  (person: Person): boolean =>
    person.name.toLowerCase() === name.trim().toLowerCase();

export const findPerson = (people: readonly Person[], name: string): Person | undefined => people.find(isNamed(name));

/** Several people use this device, so whatever is one person's says whose. */
export const useIsFamily = (): boolean => useDevice(({people}) => people.length > 1);

/** After something was sent in this name. A form that has no date of birth leaves the known one. */
export function rememberPerson(name: string, birthDate?: string | null): void {
  useDevice.setState(({people}) => {
    const known = findPerson(people, name);
    const person = {name, birthDate: birthDate ?? known?.birthDate};
    const all = known ? people.map(other => (other === known ? person : other)) : [...people, person];
    return {typedName: name, people: all.slice(-MOST_PEOPLE)};
  });
}

export function forgetPerson(name: string): void {
  useDevice.setState(({people, typedName}) => ({
    people: people.filter(person => !isNamed(name)(person)),
    typedName: isNamed(name)({name: typedName}) ? '' : typedName,
  }));
}
