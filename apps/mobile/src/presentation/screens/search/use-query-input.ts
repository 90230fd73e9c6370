import { singleLineTextSchema } from '@tebdila/domain/schemas/common';
import { useEffect, useState } from 'react';

import { addRecentSearch } from '../../../data/browsing/recent-searches-slice';
import { useAppDispatch } from '../../hooks/use-store';

const DEBOUNCE_DELAY_MS = 400;

export interface QueryInput {
  text: string;
  /** The text to search for, which follows `text` once typing pauses. Null when there is none. */
  query: string | null;
  setText: (text: string) => void;
  /** Searches at once, and adds the query to the recent searches. */
  submitText: (text: string) => void;
}

function parseQuery(text: string): string | null {
  return singleLineTextSchema.safeParse(text).data || null;
}

export function useQueryInput(initialQuery: string | null): QueryInput {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialQuery ?? '');
  const [query, setQuery] = useState(initialQuery);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(parseQuery(text)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submitText(submittedText: string): void {
    const submittedQuery = parseQuery(submittedText);
    setText(submittedText);
    setQuery(submittedQuery);
    if (submittedQuery !== null) {
      dispatch(addRecentSearch(submittedQuery));
    }
  }

  return { text, query, setText, submitText };
}
