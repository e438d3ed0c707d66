import { useState } from 'react';
import type { ScrollView, View } from 'react-native';

/** Lets a long form bring a field into view. `anchor` gives the ref of the view that holds the named fields. */
export function useFieldScroll<Name extends string>() {
  const [scroll] = useState(() => {
    const anchors = new Map<Name, View | null>();
    let scroller: ScrollView | null = null;
    let content: View | null = null;
    const topOf = (name: Name) =>
      new Promise<number>((resolve) => {
        const view = anchors.get(name);
        if (view && content)
          view.measureLayout(
            content,
            (_left, top) => resolve(top),
            () => resolve(Infinity),
          );
        else resolve(Infinity);
      });
    return {
      setScroller: (view: ScrollView | null) => void (scroller = view),
      setContent: (view: View | null) => void (content = view),
      anchor:
        (...names: Name[]) =>
        (view: View | null) =>
          names.forEach((name) => anchors.set(name, view)),
      async showFirst(names: Name[]) {
        const y = Math.min(...(await Promise.all(names.map(topOf))));
        if (y < Infinity) scroller?.scrollTo({ y });
      },
    };
  });
  return scroll;
}
