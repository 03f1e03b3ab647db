import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { makeMutable } from 'react-native-reanimated';

/** Additions to Gorhom's mock, which shows a sheet even when it is closed and omits its footer. */

const animatedFooterPosition = makeMutable(0);

type SheetProps = BottomSheetProps & { ref?: Ref<unknown> };

export default function BottomSheet({
  ref,
  index = 0,
  children,
  footerComponent: Footer,
  onChange,
  onClose,
}: SheetProps) {
  const [isOpen, setIsOpen] = useState(index >= 0);
  // close() can be called again before the render that follows the first call.
  const isOpenRef = useRef(isOpen);

  useImperativeHandle(ref, () => {
    function setOpen(shouldOpen: boolean) {
      if (isOpenRef.current === shouldOpen) return;
      isOpenRef.current = shouldOpen;
      setIsOpen(shouldOpen);
      onChange?.(shouldOpen ? 0 : -1, 0, 0);
      if (!shouldOpen) onClose?.();
    }
    const openSheet = () => setOpen(true);
    const closeSheet = () => setOpen(false);
    return {
      expand: openSheet,
      collapse: openSheet,
      snapToPosition: openSheet,
      snapToIndex: (snapIndex: number) => setOpen(snapIndex >= 0),
      close: closeSheet,
      forceClose: closeSheet,
    };
  });

  if (!isOpen) return null;
  return (
    <>
      {children}
      {Footer && <Footer animatedFooterPosition={animatedFooterPosition} />}
    </>
  );
}

export function BottomSheetFooter({ children }: { children: ReactNode }) {
  return children;
}
