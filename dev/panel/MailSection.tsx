import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../src/components/Button';
import { GroupRow } from '../../src/components/GroupRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionTitle } from '../../src/components/SectionTitle';
import { parseSignInMail, type CaughtMail } from '../devApi';
import { POLL_INTERVAL_MS, usePanel } from './panelContext';

const MAX_MAIL_COUNT = 3;

function MailRow({ mail }: { mail: CaughtMail }): ReactElement {
  const { openLink } = usePanel();
  const [isExpanded, setIsExpanded] = useState(false);
  const signIn = parseSignInMail(mail);
  if (signIn === null) {
    return (
      <GroupRow
        label={mail.subject}
        caption={`To ${mail.to}${isExpanded ? `\n\n${mail.text.trim()}` : ''}`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    );
  }
  return (
    <GroupRow
      label={`Sign-in code ${signIn.code}`}
      caption={`To ${mail.to}`}
      trailing={
        <Button variant="text" label="Open link" onPress={() => openLink(signIn.appLink)} />
      }
    />
  );
}

export function MailSection(): ReactElement {
  const { devApi } = usePanel();
  const { data: mails = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => devApi.listMail(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <>
      <SectionTitle title="Caught mail" />
      <RowGroup>
        {mails.length === 0 && (
          <GroupRow icon="mail-outline" label="None yet" caption="Sign-in links arrive here." />
        )}
        {mails.slice(0, MAX_MAIL_COUNT).map((mail, index) => (
          <MailRow key={index} mail={mail} />
        ))}
      </RowGroup>
    </>
  );
}
