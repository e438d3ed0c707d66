import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The query for a search box's text, which follows it once typing pauses. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text.trim());
  const [settle] = useState(() => debounce(setSettled, PAUSE_MS));
  useEffect(() => {
    settle(text.trim());
    return () => settle.cancel();
  }, [text, settle]);
  return text.trim() && settled;
}

export function useSearch() {
  const [value, onChangeText] = useState('');
  return { query: useSettled(value), input: { value, onChangeText } };
}
