import type {ReactElement, ReactNode} from 'react';
import {space} from '#common/theme';
import {Row} from './Row';

/** The buttons under a `Notice`'s text. */
export function NoticeButtons({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wrap style={{paddingTop: space.xs}}>
      {children}
    </Row>
  );
}
