import { useState } from 'react';

/** The text of a stop field. */
export interface TypedQuery {
  text: string;
  /** Whether the rider has pressed the keyboard's search key since typing `text`. */
  isSubmitted: boolean;
  setText(text: string): void;
  submitText(): void;
}

export function useTypedQuery(): TypedQuery {
  const [state, setState] = useState({ text: '', isSubmitted: false });
  return {
    ...state,
    setText: (text) => setState({ text, isSubmitted: false }),
    submitText: () => setState(({ text }) => ({ text, isSubmitted: true })),
  };
}
