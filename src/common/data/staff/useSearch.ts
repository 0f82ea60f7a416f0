import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {asApiProblem} from '#common/client/ApiProblem';
import {queryClient} from '#common/client/views/cache';
import {LONGEST_SEARCH, searchRoutes, type Found} from '#common/contract/search';
import {problemText} from '../problemText';
import {fetchSnapshot, type View} from '../useView';

const PAUSE_IN_TYPING = 200;

/** The tickets and bookings that match what is being typed. It never shows the results of an earlier text. */
export function useSearch(typed: string): View<Found> {
  const text = typed.trim().slice(0, LONGEST_SEARCH);
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_IN_TYPING);
    return () => clearTimeout(timer);
  }, [text]);
  const {data, error, refetch} = useQuery(
    {
      queryKey: ['staff', 'search', text],
      queryFn: () => fetchSnapshot('staff', searchRoutes.find, {body: {text}}),
      enabled: text !== '' && text === settled,
      meta: {memoryOnly: true},
      gcTime: 0,
    },
    queryClient,
  );
  const problem = data?.problem ?? (error ? asApiProblem(error) : undefined);
  return {
    data: data?.view as Found | undefined,
    problem,
    errorText: problem && problemText(problem),
    retry: () => void refetch(),
  };
}
