import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../services';
import { parseLink, type AppLink } from './parseLink';

interface IncomingLink {
  link: AppLink | null;
  clearLink(): void;
}

/** Holds the latest link or notification tap until the navigator can follow it. */
export function useIncomingLink(): IncomingLink {
  const { links, push } = useServices();
  const [link, setLink] = useState<AppLink | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const parsedLink = parseLink(url ?? '');
      if (parsedLink !== null) {
        setLink(parsedLink);
      }
    }
    links.getInitialUrl().then(handleUrl);
    const subscriptions = [
      links.onUrl(handleUrl),
      push.onOpen(({ faxId }) => setLink({ kind: 'fax', faxId })),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, push]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}
