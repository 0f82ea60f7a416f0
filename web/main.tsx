import './loadIconFont';
// In this order, so that the head start's requests leave before React sets itself up.
import {heardFromServer} from '#common/client/connection';
import {practiceRoutes} from '#common/contract/practices';
import {loadData} from '#common/data/startData';
import {showReply} from '#common/data/useView';
import {directionOf} from '#common/domain/direction';
import {useTranslations} from '#common/i18n';
import App from '../App';
import {lookedUp} from './headStart';
import {rootOfPage} from './root';
import {startServiceWorker} from './startServiceWorker';

// Screen readers and hyphenation follow the page's language.
useTranslations.subscribe(({language}) => {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
});

async function start(): Promise<void> {
  await loadData();
  void lookedUp.then(found => {
    if (!found) return;
    heardFromServer(Date.now() + found.clockOffset);
    showReply('patient', practiceRoutes.lookUp, {params: {code: found.code}}, found);
  });
}

// Before React's first draw, which would only wait for it.
const started = start();
rootOfPage().render(<App start={() => started} />);

window.addEventListener('load', () => void startServiceWorker().catch(() => {}));
