import {useState, type ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {Badge} from '#components/ui/Badge';
import {Button} from '#components/ui/Button';
import {List} from '#components/ui/List';
import {Section} from '#components/ui/Section';
import {useInSlices} from '#components/ui/useInSlices';

const PAGE = 50;

interface Props<Item> {
  title: string;
  items: Item[];
  children: (item: Item) => ReactElement;
}

/** A counted part of an inbox. It is left out while empty, and draws a long list a page at a time. */
export function PagedGroup<Item>({title, items, children}: Props<Item>): ReactElement | null {
  const words = useWords();
  const [most, setMost] = useState(PAGE);
  const drawn = useInSlices(items.slice(0, most), 15);
  if (items.length === 0) return null;
  return (
    <Section title={title} action={<Badge quiet count={items.length} />}>
      <List label={title}>{drawn.map(children)}</List>
      {items.length > most && (
        <Button variant="quiet" label={words('common.more')} onPress={() => setMost(most + PAGE)} />
      )}
    </Section>
  );
}
