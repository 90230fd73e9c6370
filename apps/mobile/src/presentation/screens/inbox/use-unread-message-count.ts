import { useGetUnreadMessageCountQuery } from '../../../data/api/conversations-api';
import { selectIsSignedIn } from '../../../data/session/session-slice';
import { useAppSelector } from '../../hooks/use-store';

export function useUnreadMessageCount(): number {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return useGetUnreadMessageCountQuery(undefined, { skip: !isSignedIn }).currentData?.count ?? 0;
}
