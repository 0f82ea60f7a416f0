import type {ReactElement} from 'react';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {List} from '#components/ui/List';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import type {Reply} from './useReply';

/** Beside the chat on a desk. A press puts the reply into the field; it is never sent unseen. */
export function SavedReplies({choices, choose}: Pick<Reply, 'choices' | 'choose'>): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  return (
    <Section level={3} title={t('chat.replies.title')}>
      <List>
        {choices.map(choice => (
          <Touchable key={choice.id} style={styles.reply} onPress={() => choose(choice)}>
            <Text variant="small" numberOfLines={3} style={styles.text}>
              {choice.text}
            </Text>
            {choice.preset && <Icon name="globe" color="quiet" size={14} label={t('chat.replies.translated')} />}
          </Touchable>
        ))}
      </List>
    </Section>
  );
}

const useStyles = makeStyles(({space, radius, size}) => ({
  reply: {
    minHeight: size.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  text: {flex: 1},
}));
