// Hands the browser's platform modules to a test, without a screen around them.
import {createRoot} from 'react-dom/client';
import * as attention from '#common/platform/attention';
import {Scanner} from '#common/platform/camera/scanner';
import {watchNetwork} from '#common/platform/device/network';
import * as files from '#common/platform/files';

const root = createRoot(document.getElementById('root')!);
const seen: unknown[] = [];
const note = (what: unknown) => void seen.push(what);

Object.assign(window, {
  ...attention,
  ...files,
  seen,
  watchNetwork: () => watchNetwork(note),
  showScanner: () => root.render(<Scanner onCode={note} onUnavailable={() => note('unavailable')} />),
  hideScanner: () => root.render(null),
});
