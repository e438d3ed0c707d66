import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A search box's text, and the query that follows it once typing pauses. */
export function useSearch() {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  const [settle] = useState(() => debounce(setSettled, PAUSE_MS));
  useEffect(() => () => settle.cancel(), [settle]);

  function onChangeText(typed: string) {
    setText(typed);
    settle(typed.trim());
    if (!typed) settle.flush();
  }
  return { query: settled, clear: () => onChangeText(''), input: { value: text, onChangeText } };
}
