import { useEffect, useState } from 'react';
import type { FaxFilter } from '../../api';
import { useFaxList, type FaxListState } from '../../store';
import { useContactNumbers } from '../contacts/useParty';

const DEBOUNCE_MS = 250;

export interface FaxSearch {
  isOpen: boolean;
  /** What is in the search field. */
  text: string;
  /** What `list` is the result of. Empty while nothing is searched for. */
  query: string;
  setText(text: string): void;
  open(): void;
  close(): void;
  list: FaxListState;
}

/** Lists `filter`, or the results within `searchFilter` once something is typed. */
export function useFaxSearch(filter: FaxFilter, searchFilter: FaxFilter): FaxSearch {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const query = isOpen ? settledText.trim() : '';
  const numbers = useContactNumbers(query);
  const list = useFaxList(query ? searchFilter : filter, { query, numbers });

  return {
    isOpen,
    text,
    query,
    setText,
    list,
    open: () => setIsOpen(true),
    close() {
      setIsOpen(false);
      setText('');
    },
  };
}
