import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Records a sheet as open, and returns the function that records it as closed. */
export const RegisterSheetContext = createContext<(sheetId: string) => () => void>(() => () => undefined);

/** The open sheets, lowest first. */
export const OpenSheetIdsContext = createContext<string[]>([]);

/** Draws sheets above `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetIdsContext value={openSheetIds}>
        <PortalProvider>
          <View aria-hidden={openSheetIds.length > 0} collapsable={false} className="flex-1">
            {children}
          </View>
        </PortalProvider>
      </OpenSheetIdsContext>
    </RegisterSheetContext>
  );
}
