import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useAndroidBack } from '../../../libs/hooks/useAndroidBack';
import { spacing } from '../../../libs/theme';
import { IsInSheetContext } from './IsInSheetContext';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useSheetHost } from './SheetProvider';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const SLIDE_ANIMATION = { duration: 260 };
// A sheet whose animation is skipped never opens, so Reduce Motion gets a 1 ms animation.
const INSTANT_ANIMATION = { duration: 1 };

export interface BaseSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetModalProps extends BaseSheetProps {
  isFullHeight?: boolean;
  /** Called when the sheet has finished sliding in. */
  onOpened?: () => void;
  children: ReactNode;
}

/**
 * Adapts the imperative BottomSheetModal to an `isOpen` prop. The children render in a portal at
 * the app's root, outside any context that a screen provides.
 */
export function SheetModal(props: SheetModalProps): ReactElement | null {
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) {
      setOpenCount(openCount + 1);
    }
  }
  // A modal ignores present() while it is closing, so each opening gets its own instance.
  return openCount > 0 ? <PresentedModal key={openCount} {...props} /> : null;
}

function PresentedModal({
  isOpen,
  onClose,
  title,
  isFullHeight = false,
  onOpened,
  children,
}: SheetModalProps): ReactElement {
  const { topInset, registerOpenSheet } = useSheetHost();
  const isMotionReduced = useReducedMotion();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useAndroidBack(isOpen, onClose);
  useLayoutEffect(
    () => (isOpen ? registerOpenSheet() : undefined),
    [isOpen, registerOpenSheet],
  );

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // Reports a swipe or a backdrop tap, but not a dismissal that `isOpen` itself caused.
  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset + spacing.md}
      onChange={index => index === 0 && onOpened?.()}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!isFullHeight}
      // Over-drag pads the sheet past the screen, and a focused input can scroll into that padding.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      animationConfigs={isMotionReduced ? INSTANT_ANIMATION : SLIDE_ANIMATION}
      overrideReduceMotion={ReduceMotion.Never}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <View
        role="dialog"
        aria-label={title}
        aria-modal={isOpen}
        aria-hidden={!isOpen}
        onAccessibilityEscape={onClose}
        style={[styles.content, !isOpen && styles.closing]}
      >
        <IsInSheetContext value={true}>{children}</IsInSheetContext>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
