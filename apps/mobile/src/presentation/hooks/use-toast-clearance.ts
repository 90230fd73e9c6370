import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToast } from './use-toast';

/** Keeps toasts above the lowest `height` points of the window while the calling screen is focused. */
export function useToastClearance(height: number): void {
  const { setFooterHeight } = useToast();
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );
}
