import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useLoaded } from '../../hooks/useTask';
import { callApi } from '../../store/account';
import { Failure, Loading } from '../common/Message';
import { LinkCard } from './LinkCard';

/** The person's live links, or one routine's. `children(links, reload)` goes above them. */
export function LinkList({ routineId, children }) {
  const dispatch = useDispatch();
  const { data, error, reload } = useLoaded(
    useCallback(() => dispatch(callApi('listShares')), [dispatch]),
  );
  if (error) return <Failure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  const links = data.shares.filter((share) => !routineId || share.routineId === routineId);
  return (
    <>
      {children(links, reload)}
      {links.map((share) => (
        <LinkCard key={share.id} share={share} onRevoked={reload} />
      ))}
    </>
  );
}
