import {useEffect, useState, type ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {keepDataCurrent, loadData} from '#common/data/startData';
import {useDirection} from '#common/i18n';
import {noteTouch} from '#common/platform/attention/activity';
import {startCrashReports} from '#common/platform/crashReports';
import {KeyboardProvider} from '#common/platform/input/keyboard';
import {ThemeProvider} from '#common/theme';
import {Overlays} from '#components/overlays/Overlays';
import {ErrorBoundary} from '#components/screen/ErrorBoundary';
import {Directed} from '#components/ui/Directed';
import {RootNavigator} from '#screens/RootNavigator';

startCrashReports();

/** `start` has what the first screen needs ready. */
export default function App({start = loadData}: {start?: () => Promise<void>}): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => void start().then(() => setReady(true)), [start]);
  useEffect(() => (ready ? keepDataCurrent() : undefined), [ready]);
  return (
    <SafeAreaProvider onTouchStart={noteTouch}>
      <KeyboardProvider>
        <ThemeProvider direction={useDirection()}>
          {ready && (
            <Directed>
              <ErrorBoundary>
                <RootNavigator />
                <Overlays />
              </ErrorBoundary>
            </Directed>
          )}
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
