export { useCachedFile } from './useCachedFile';
export { useDraft } from './useDraft';
export { useLiveRefetch, useRoom, useUserRoom } from './useRealtime';
export { useRefetchAt } from './useRefetchAt';
export { useServerTime } from './useServerTime';
export {
  useAppDispatch,
  useAppSelector,
  useCurrentUser,
  useIsOnline,
} from './useStore';
export { useToday } from './useToday';
