import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { User } from '../../types/api.generated';
import type { AppDispatch, RootState } from '../store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Wraps the signed-in screens, which unmount before the user becomes `null`. */
export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.connection.isOnline);
}
