import { useState } from 'react';

/** A dialog that code can await. `ask` resolves to the answer, or to nothing if the dialog is closed. */
export function useQuestion<Details, Reply>() {
  const [open, setOpen] = useState<{ details: Details; answer: (reply?: Reply) => void }>();
  const ask = (details: Details) =>
    new Promise<Reply | undefined>((resolve) =>
      setOpen({
        details,
        answer(reply) {
          setOpen(undefined);
          resolve(reply);
        },
      }),
    );
  return [open, ask] as const;
}
