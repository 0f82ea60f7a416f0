import {useEffect, useState, type ReactElement} from 'react';
import {asApiProblem} from '../../common/api/ApiProblem';
import {call} from '../../common/api/call';
import {useTokens} from '../../common/api/identity';
import {displayRoutes} from '../../common/contract/displays';
import {useOffline} from '../../common/data/useOffline';
import {SECOND} from '../../common/domain/time';
import {useStaffWords} from '../../common/i18n';
import {usePageTitle} from '../../common/platform/pageTitle';
import {font} from '../../common/theme';
import {Card} from '../../components/Card';
import {Stage} from '../../components/display/Stage';
import {Loading} from '../../components/Loading';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Stack} from '../../components/Stack';
import {Text} from '../../components/Text';
import {TvControls} from './TvControls';

const ASK_EVERY = 2 * SECOND;

/** Gets a code, gets another when that one has expired, and stores the token once staff have entered it. */
function usePairingCode(): string | undefined {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    const stop = new AbortController();
    const options = {signal: stop.signal, retries: 0};
    let secret: string | undefined;
    let timer: ReturnType<typeof setTimeout>;
    async function ask(): Promise<void> {
      try {
        if (secret) {
          const {answer} = await call('display', displayRoutes.collectToken, {body: {secret}}, options);
          if (answer.token) useTokens.setState({display: answer.token});
        } else {
          const {answer} = await call('display', displayRoutes.startPairing, {}, options);
          secret = answer.secret;
          setCode(answer.code);
        }
      } catch (error) {
        if (!asApiProblem(error).isPassing) secret = undefined;
      }
      if (!stop.signal.aborted) timer = setTimeout(ask, ASK_EVERY);
    }
    void ask();
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, []);
  return code;
}

export function Pairing(): ReactElement {
  const t = useStaffWords();
  const code = usePairingCode();
  const offline = useOffline();
  usePageTitle(t('display.pairing.title'));
  return (
    <Stage>
      <Row justify="flex-end">
        <TvControls />
      </Row>
      <Stack grow gap="xxxl" align="center" style={{justifyContent: 'center'}}>
        <Text variant="title" level={1} center>
          {t('display.pairing.title')}
        </Text>
        {code ? (
          <Card tinted>
            <Text testID="pairing-code" center style={[font(170, 200, '700'), {letterSpacing: 16}]}>
              {code}
            </Text>
          </Card>
        ) : (
          !offline && <Loading />
        )}
        <Text center style={{maxWidth: 900}}>
          {t('display.pairing.how')}
        </Text>
        {offline && (
          <Stack style={{width: 900}}>
            <Notice tone="warning" icon="wifi-off" text={t('display.pairing.noServer')} />
          </Stack>
        )}
      </Stack>
    </Stage>
  );
}
