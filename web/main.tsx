import {createRoot} from 'react-dom/client';
import App from '../App';
import {useSpeech} from '../src/common/i18n';
import {startServiceWorker} from './startServiceWorker';

// Screen readers and hyphenation follow the page's language.
useSpeech.subscribe(({language}) => {
  document.documentElement.lang = language;
});

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

window.addEventListener('load', () => void startServiceWorker().catch(() => {}));
