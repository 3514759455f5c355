import { type ReactElement, useEffect, useState } from "react";

import { Item, Note } from "../controls/controls";
import type { PanelDefinition, PanelProps } from "../controls/PanelDefinition";

const POLL_INTERVAL_MS = 1500;
const LISTED_MAIL_COUNT = 2;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

function InboxPanel({ phone }: PanelProps): ReactElement {
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    const interval = setInterval(
      async () =>
        setMails((await phone.sendControl<{ mails: Mail[] }>("/inbox")).mails),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [phone]);

  if (mails.length === 0) {
    return <Note>Sign-in codes for any address arrive here.</Note>;
  }
  return (
    <>
      {mails
        .slice(-LISTED_MAIL_COUNT)
        .reverse()
        .map(({ to, subject, text }, index) => (
          <Item
            key={index}
            isHighlighted={index === 0}
            title={text.match(/\b\d{6}\b/)?.[0] ?? subject}
            text={to}
          />
        ))}
    </>
  );
}

export const panel: PanelDefinition = {
  title: "Inbox",
  sortIndex: 60,
  Component: InboxPanel,
};
