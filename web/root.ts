// Part of the head start, so that React sets itself up while the app's script still loads and compiles.
import {createRoot, type Root} from 'react-dom/client';

export const rootOfPage = (): Root => createRoot(document.getElementById('root') as HTMLElement);
