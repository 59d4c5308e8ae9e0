import { useEffect, useReducer } from 'react';
import { useCurrentMember, useMemberName, type Fax } from '../api';
import { getFirstName } from '../utils/text';

/** Returns "Dana is replying" while a teammate has a reply to `fax` open. */
export function useReplyingLabel({
  replyPresences,
}: Pick<Fax, 'replyPresences'>): string | undefined {
  const memberId = useCurrentMember()?.id;
  const [, countExpiry] = useReducer((count: number) => count + 1, 0);
  const presence = replyPresences.find(
    other => other.memberId !== memberId && Date.parse(other.expiresAt) > Date.now(),
  );
  const name = useMemberName(presence?.memberId);
  const expiresAt = presence?.expiresAt;

  useEffect(() => {
    if (expiresAt !== undefined) {
      const timer = setTimeout(countExpiry, Date.parse(expiresAt) - Date.now() + 100);
      return () => clearTimeout(timer);
    }
  }, [expiresAt]);

  return presence && `${name ? getFirstName(name) : 'A teammate'} is replying`;
}
