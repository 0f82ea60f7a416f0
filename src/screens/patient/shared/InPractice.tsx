import type {ReactElement, ReactNode} from 'react';
import type {Practice} from '#common/contract/practices';
import {PracticeContext, TimeZoneContext} from '#common/data/practice';
import {ThemeProvider} from '#common/theme';

/** Gives what is inside a practice, with its time and colours. */
export function InPractice({practice, children}: {practice: Practice; children: ReactNode}): ReactElement {
  return (
    <PracticeContext value={practice}>
      <TimeZoneContext value={practice.timeZone}>
        <ThemeProvider brandColor={practice.primaryColor}>{children}</ThemeProvider>
      </TimeZoneContext>
    </PracticeContext>
  );
}
