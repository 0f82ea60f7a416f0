import {useEffect, useState, type ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {keepDataCurrent, loadData} from './src/common/data/startData';
import {noteTouch} from './src/common/platform/activity';
import {startCrashReports} from './src/common/platform/crashReports';
import {KeyboardProvider} from './src/common/platform/keyboard';
import {ThemeProvider} from './src/common/theme';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {Overlays} from './src/components/overlays/Overlays';
import {RootNavigator} from './src/screens/RootNavigator';

startCrashReports();

/** `start` has what the first screen needs ready. */
export default function App({start = loadData}: {start?: () => Promise<void>}): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => void start().then(() => setReady(true)), [start]);
  useEffect(() => (ready ? keepDataCurrent() : undefined), [ready]);
  return (
    <SafeAreaProvider onTouchStart={noteTouch}>
      <KeyboardProvider>
        <ThemeProvider>
          {ready && (
            <ErrorBoundary>
              <RootNavigator />
              <Overlays />
            </ErrorBoundary>
          )}
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
