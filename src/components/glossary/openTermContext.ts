import { createContext, useContext } from 'react';

type OpenTerm = (termId: string) => void;

export const OpenTermContext = createContext<OpenTerm | null>(null);

/** Returns a stable function that opens a term's sheet over the current screen. */
export function useOpenTerm(): OpenTerm {
  const openTerm = useContext(OpenTermContext);
  if (!openTerm) throw new Error('useOpenTerm must be called under an OpenTermContext provider');
  return openTerm;
}
