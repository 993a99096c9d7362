import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** True for the content of a sheet. */
export const InsideSheetContext = createContext(false);

/** Counts a sheet as open, and returns the function that counts it as closed. */
export const RegisterSheetContext = createContext<() => () => void>(() => () => undefined);

/** Draws sheets above `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </RegisterSheetContext>
  );
}
