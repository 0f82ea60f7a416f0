import {useEffect, useState} from 'react';
import {asApiProblem} from '#common/client/ApiProblem';
import {call} from '#common/client/call';
import {useTokens} from '#common/client/identity';
import {displayRoutes} from '#common/contract/displays';
import {SECOND} from '#common/domain/time';

const ASK_EVERY = 2 * SECOND;

/** Gets a code, gets another when that one has expired, and stores the token once staff have entered it. */
export function usePairingCode(): string | undefined {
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
        if (!asApiProblem(error).isTransient) secret = undefined;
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
