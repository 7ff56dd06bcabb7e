import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INERT_PROPS } from '@/components/ui/Touchable';
import { DialogContext, type DialogControls } from '@/hooks/useDialog';

interface OpenDialog {
  key: number;
  element: ReactElement;
}

export function DialogHost({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const screenControls = useMemo<DialogControls>(
    () => ({
      showDialog: (element) =>
        setDialog((previous) => ({ key: (previous?.key ?? 0) + 1, element })),
      closeDialog: () => setDialog(null),
    }),
    [],
  );
  const dialogControls = useMemo<DialogControls>(
    () => ({
      ...screenControls,
      closeDialog: () =>
        setDialog((current) => (current === dialog ? null : current)),
    }),
    [screenControls, dialog],
  );
  return (
    <>
      <View style={styles.screens} {...(dialog && INERT_PROPS)}>
        <DialogContext value={screenControls}>{children}</DialogContext>
      </View>
      {dialog && (
        <DialogContext key={dialog.key} value={dialogControls}>
          {dialog.element}
        </DialogContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
