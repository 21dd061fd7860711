import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';

import { SetConflictDialog, type SetConflict } from './SetConflictDialog';

type ShowSetConflict = (conflict: SetConflict) => void;

const SetConflictContext = createContext<ShowSetConflict | null>(null);

export function SetConflictProvider({ children }: { children: ReactNode }): ReactElement {
  const [conflict, setConflict] = useState<SetConflict | null>(null);
  return (
    <SetConflictContext value={setConflict}>
      {children}
      {conflict && <SetConflictDialog conflict={conflict} onClose={() => setConflict(null)} />}
    </SetConflictContext>
  );
}

export function useShowSetConflict(): ShowSetConflict {
  const showConflict = useContext(SetConflictContext);
  if (!showConflict)
    throw new Error('useShowSetConflict must be called under a SetConflictProvider');
  return showConflict;
}
