// Hands the browser's platform modules to a test, without a screen around them.
import {createRoot} from 'react-dom/client';
import * as attention from '../../../src/common/platform/attention';
import * as files from '../../../src/common/platform/files';
import {watchNetwork} from '../../../src/common/platform/network';
import {Scanner} from '../../../src/common/platform/scanner';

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
