import type { ReactElement, ReactNode } from 'react';

import { SheetModal } from './SheetModal';
import type { BaseSheetProps } from './SheetModal';
import { SheetHeader } from './SheetParts';

interface FullSheetProps extends BaseSheetProps {
  onOpened?: () => void;
  children: ReactNode;
}

/** A full-height bottom sheet with a fixed header. Its children supply their own list and padding. */
export function FullSheet({
  children,
  ...sheetProps
}: FullSheetProps): ReactElement {
  return (
    <SheetModal {...sheetProps} isFullHeight>
      <SheetHeader title={sheetProps.title} onClose={sheetProps.onClose} />
      {children}
    </SheetModal>
  );
}
