import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface ClientId {
  /** Returns the same id while `input` is unchanged, so that the server recognises a retry. */
  getId: (input: unknown) => string;
  /** Call after a success, when the same input may be sent again as a new row. */
  reset: () => void;
}

export function useClientId(): ClientId {
  const lastCall = useRef<{ serializedInput: string; id: string } | null>(null);
  return {
    getId: (input) => {
      const serializedInput = JSON.stringify(input);
      if (lastCall.current?.serializedInput !== serializedInput) {
        lastCall.current = { serializedInput, id: randomUUID() };
      }
      return lastCall.current.id;
    },
    reset: () => {
      lastCall.current = null;
    },
  };
}
