import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '../sheets/Sheet';
import { WilayaList } from './WilayaList';

const LIST_HEIGHT_FRACTION = 0.55;

interface WilayaSheetProps {
  title: string;
  value: number | null;
  onChange: (code: number) => void;
  onClose: () => void;
  /** Shown above the list. */
  children?: ReactNode;
}

/** Closes when a wilaya is chosen. */
export function WilayaSheet({ title, value, onChange, onClose, children }: WilayaSheetProps): ReactElement {
  const { height } = useWindowDimensions();

  function selectWilaya(code: number): void {
    onChange(code);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View style={{ height: height * LIST_HEIGHT_FRACTION }}>
        <WilayaList value={value} onChange={selectWilaya} />
      </View>
    </Sheet>
  );
}
