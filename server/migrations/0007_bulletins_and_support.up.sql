CREATE TABLE support_messages (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id      uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    idempotency_key uuid NOT NULL,
    topic           text NOT NULL CHECK (topic IN ('support', 'sales')),
    region          text NOT NULL,
    body            text NOT NULL,
    sent_at         timestamptz NOT NULL DEFAULT now(),
    delivered       boolean NOT NULL DEFAULT false,
    is_failed       boolean NOT NULL DEFAULT false,
    UNIQUE (account_id, idempotency_key)
);

CREATE TABLE bulletins (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title        text NOT NULL,
    body         text NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('update', 'promo', 'support', 'guide')),
    published_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE bulletin_reads (
    account_id  uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    bulletin_id uuid NOT NULL REFERENCES bulletins ON DELETE CASCADE,
    PRIMARY KEY (account_id, bulletin_id)
);

-- The getting-started guides. The list is newest first, so each is a minute older than the last.
INSERT INTO bulletins (kind, published_at, title, body) VALUES
('guide', now(), 'Welcome to your shared inbox',
$$Every fax to your number arrives in the Inbox, and your whole team sees the same list. A fax is New until someone opens it, then Viewed, then Replied.

Awaiting reply shows what still needs an answer. When a fax needs none, archive it. Swipe a row for quick actions, or press and hold to select several. Choose up to four under Swipe actions in Settings.

Looking for something? Search by name, number or note. Search includes archived faxes.

Faxroom checks for new faxes by itself. To check right now, pull down on the list.$$),

('guide', now() - interval '1 minute', 'Reply by fax, call or text',
$$Open a fax and choose Reply by fax, Call or Text. The timeline records who replied, how and when. After a call or a text, Faxroom asks whether to mark the fax as replied. If you rang from a desk phone, choose Log a reply from the three dots at the top.

A fax can carry a cover sheet and up to 10 PDFs or photos, 20 MB in all. Check the number first: people don't always receive faxes on the line they send from.

To answer several faxes at once, select 2 to 50 of them. Each sender gets one fax, however many they sent you.

Follow each fax in Sent. If a reply fails, we say why and put the original back in Awaiting reply. With no signal, your fax waits on your phone and goes when you're back online.$$),

('guide', now() - interval '2 minutes', 'Share the work with your team',
$$The account owner invites teammates by e-mail from Teammates in Settings. They sign in with that address and accept. They never need your fax account details.

Assign a fax to yourself or a teammate, and it appears under Mine for that person. Add a note to pass on what you know. Notes stay with your team and are never sent.

While someone has a reply open, the fax says so, and Faxroom asks before you send a second reply.

Names from your contacts stay on your own phone. To let everyone see who a number belongs to, open the fax, tap the sender and choose Name this sender for the team.$$),

('guide', now() - interval '3 minutes', 'Sign, return and prove delivery',
$$You don't need a printer to sign a form. Open the fax and choose Sign and return. Tap the page to add your signature, text, today's date or ticks, then Continue. The original never changes.

You draw your signature once. It's saved on your phone and removed when you sign out.

To send chosen pages to another fax number, choose Forward from the three dots at the top.

If someone says a fax never arrived, open it in Sent. Each completed fax has a Delivery confirmation with its time, number and page count. To save it as a PDF, the account owner turns on Allow downloads in Settings.$$),

('guide', now() - interval '4 minutes', 'Keep spam out, and keep a record',
$$Choose Mark spam, and a fax leaves your Inbox. Choose This fax and its number, and later faxes from that number go straight to Spam with no notification. You can still read them there, and Not spam brings one back.

The account owner can protect important numbers and organisations under Protected senders in Settings, so that nobody marks them as spam by mistake.

Archiving and hiding can be undone. Deleting can't: it removes the fax from Faxroom and from your fax provider.

Activity shows who did what, and when. Its Deleted log keeps the number, page count and date of every deleted fax, with who deleted it. Nobody on your team can change either record.$$);
