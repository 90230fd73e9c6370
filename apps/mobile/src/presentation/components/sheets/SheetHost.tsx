import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Column } from '../layout/Stack';
import { RegisterSheetContext } from './sheet-context';

/** Draws sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <Column isFlexible collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
        </Column>
      </PortalProvider>
    </RegisterSheetContext>
  );
}
