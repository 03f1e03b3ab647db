import { PortalHost } from 'heroui-native/portal';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmationDialog } from './ConfirmationDialog';
import { hideToast, resolveConfirmation, useOverlayStore } from './overlays';
import { SHEET_PORTAL_HOST } from './Sheet';
import { Toast } from './Toast';

/**
 * Layers sheets, the toast and the confirmation dialog over `children`, in that order, and hides
 * the covered layers from screen readers.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const isSheetOpen = useOverlayStore((state) => state.openSheetCount > 0);
  const isDialogOpen = useOverlayStore((state) => state.confirmation !== null);

  useEffect(
    () => () => {
      resolveConfirmation(false);
      hideToast();
    },
    [],
  );

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View collapsable={false} aria-hidden={isDialogOpen} className="flex-1">
        <View collapsable={false} aria-hidden={isSheetOpen} className="flex-1">
          {children}
        </View>
        {/* A modal view hides its siblings from VoiceOver; this wrapper keeps the toast reachable. */}
        <View collapsable={false} pointerEvents="box-none" className="absolute inset-0">
          <PortalHost name={SHEET_PORTAL_HOST} />
        </View>
        <Toast />
      </View>
      <ConfirmationDialog />
      <PortalHost />
    </View>
  );
}
