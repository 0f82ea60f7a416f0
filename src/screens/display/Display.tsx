import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTokens} from '#common/client/identity';
import {displayRoutes} from '#common/contract/displays';
import {TimeZoneContext} from '#common/data/practice';
import {chosenLanguage} from '#common/data/startData';
import {useView, type View} from '#common/data/useView';
import {SECOND} from '#common/domain/time';
import {showCountry, showLanguage, useStaffWords} from '#common/i18n';
import {keepAwake} from '#common/platform/attention/wakeLock';
import {usePageTitle} from '#common/platform/page/pageTitle';
import {ThemeProvider} from '#common/theme';
import {Stage} from '#components/display/Stage';
import {Loaded} from '#components/screen/Loaded';
import {Loading} from '#components/screen/Loading';
import {Text} from '#components/ui/Text';
import {CallBoard} from './CallBoard';
import {Pairing} from './Pairing';

const TRY_AGAIN_AFTER = 5 * SECOND;

function NoCallsYet({view}: {view: View<unknown>}): ReactElement {
  const title = useStaffWords()('shell.pages.Displays');
  usePageTitle(title);
  return (
    <Stage>
      <Text variant="heading" level={1}>
        {title}
      </Text>
      <Loaded view={view}>{() => null}</Loaded>
    </Stage>
  );
}

function Paired(): ReactElement {
  const view = useView('display', displayRoutes.view, {});
  const {data} = view;
  const country = data?.practice.country;
  useEffect(() => country && showCountry(country), [country]);
  // A deleted practice ends the topic as not found. Asking again has the token refused, which starts a new pairing.
  const notFound = view.problem?.status === 404;
  const askAgain = useEffectEvent(view.retry);
  useEffect(() => void (notFound && askAgain()), [notFound]);
  if (!data) return <NoCallsYet view={view} />;
  return (
    <TimeZoneContext value={data.practice.timeZone}>
      <ThemeProvider brandColor={data.practice.primaryColor}>
        <CallBoard {...data} />
      </ThemeProvider>
    </TimeZoneContext>
  );
}

/** Nobody stands by a TV, so it mends everything by itself: a failed download, a lost connection, a revoked token. */
export default function Display(): ReactElement {
  const token = useTokens(tokens => tokens.display);
  const [hasWords, setHasWords] = useState(false);
  useEffect(keepAwake, []);
  useEffect(() => {
    if (hasWords) return;
    const load = (): Promise<void> =>
      showLanguage(chosenLanguage(), true).then(
        () => setHasWords(true),
        () => {},
      );
    void load();
    const timer = setInterval(load, TRY_AGAIN_AFTER);
    return () => clearInterval(timer);
  }, [hasWords]);

  return (
    <ThemeProvider density="tv">{!hasWords ? <Loading /> : token ? <Paired key={token} /> : <Pairing />}</ThemeProvider>
  );
}
