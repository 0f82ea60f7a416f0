import {useEffect, useState} from 'react';
import {asApiProblem, type ApiProblem} from '#common/client/ApiProblem';
import {call} from '#common/client/call';
import {useDevice} from '#common/client/identity';
import {contactRoutes, type OwnContact} from '#common/contract/contacts';
import {linkRoutes, type LinkPreview} from '#common/contract/links';
import {usePractice} from '../practice';
import {problemText} from '../problemText';
import {useView, type View} from '../useView';

/** It holds the link, so it stays off the disk. */
export function useContact(recordId: string): View<OwnContact> {
  const {code} = usePractice();
  return useView('patient', contactRoutes.get, {params: {code, id: recordId}}, {memoryOnly: true});
}

export interface Addresses {
  phone: string;
  email: string;
}

/** What a form starts with. No address is filled in where its field is not shown. */
export function useKnownAddresses(): Addresses {
  const {mail} = usePractice().channels;
  const {phone, email} = useDevice.getState();
  return {phone, email: mail ? email : ''};
}

/** After something was sent with them. An empty field leaves the known address. */
export function rememberAddresses({phone, email}: {phone?: string | null; email?: string | null}): void {
  useDevice.setState(known => ({phone: phone || known.phone, email: email || known.email}));
}

/** Not `useView`, since the token must not be in a URL. */
export function useLinkPreview(token: string): View<LinkPreview> {
  const {code} = usePractice();
  const [tries, setTries] = useState(0);
  const [{data, problem}, setOutcome] = useState<{data?: LinkPreview; problem?: ApiProblem}>({});
  useEffect(() => {
    let isCurrent = true;
    call('patient', linkRoutes.preview, {params: {code}, body: {token}}).then(
      ({answer}) => isCurrent && setOutcome({data: answer}),
      (error: unknown) => isCurrent && setOutcome({problem: asApiProblem(error)}),
    );
    return () => void (isCurrent = false);
  }, [code, token, tries]);
  return {data, problem, errorText: problem && problemText(problem), retry: () => setTries(tries + 1)};
}
