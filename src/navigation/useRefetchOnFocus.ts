import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A tab stays mounted, so a list that changes without events is refetched on each visit. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
}
