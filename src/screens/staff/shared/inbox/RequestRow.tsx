import {memo, type ReactElement} from 'react';
import type {StaffRequest} from '#common/contract/requests';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {LanguageTag} from '#components/chat/LanguageTag';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {webProps} from '#components/ui/webProps';
import {Answers, Handling} from './RequestActions';
import {RequestFacts, SenderFacts} from './RequestFacts';
import type {OpenDialog} from './steps';

interface Props {
  request: StaffRequest;
  /** Of the name, which the arrow keys move to. */
  elementId: string;
  open: OpenDialog;
  /** Called with null when the focus leaves the row. */
  onFocus: (id: string | null) => void;
}

export const RequestRow = memo(function RequestRow({request, elementId, open, onFocus}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {id, kind, patientName, read} = request;
  const showDetail = (): void => open({name: 'detail', id});
  return (
    <Row
      wrap
      gap="l"
      align="flex-start"
      role="article"
      aria-label={patientName}
      style={styles.row}
      {...webProps({onFocus: () => onFocus(id), onBlur: () => onFocus(null)})}
    >
      <Stack gap="none" style={styles.who}>
        <Row wrap>
          <Touchable id={elementId} onPress={showDetail} style={styles.name}>
            <Text variant="subheading" color="brand">
              {patientName}
            </Text>
          </Touchable>
          <LanguageTag language={request.language} />
        </Row>
        <SenderFacts request={request} />
      </Stack>
      <Stack gap="xs" style={styles.what}>
        <RequestFacts request={request} />
      </Stack>
      <Stack gap="xs" style={styles.actions}>
        <Row wrap>
          {kind === 'form' && !read ? (
            <Button icon="book-open" label={t('inbox.readForm')} onPress={showDetail} />
          ) : (
            <Answers request={request} open={open} />
          )}
        </Row>
        <Handling request={request} open={open} />
      </Stack>
    </Row>
  );
});

const useStyles = makeStyles(({space, radius, size}) => ({
  row: {padding: space.m, rowGap: space.s},
  name: {
    minHeight: size.control,
    justifyContent: 'center',
    flexShrink: 1,
    paddingHorizontal: space.xs,
    marginHorizontal: -space.xs,
    borderRadius: radius.control,
  },
  who: {flexBasis: 240, flexShrink: 1},
  what: {flexBasis: 280, flexGrow: 1, flexShrink: 1},
  actions: {flexBasis: 430, flexShrink: 1},
}));
