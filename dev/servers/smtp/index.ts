import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** The message as transmitted: headers, a blank line, then the encoded body. */
  source: string;
}

export interface SmtpStandIn {
  /** The variables that point the server at this listener. */
  environment: Record<string, string>;
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

interface SmtpOptions {
  /** Defaults to a free port. */
  port?: number;
  onMail?: (mail: ReceivedMail) => void;
}

/** Starts a loopback SMTP listener that keeps every message in memory and relays none. */
export async function startSmtpServer({
  port = 0,
  onMail,
}: SmtpOptions = {}): Promise<SmtpStandIn> {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      text(stream).then(source => {
        const mail = { recipients: session.envelope.rcptTo.map(({ address }) => address), source };
        messages.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve, reject) => {
    // The listener stays attached: a client that resets its connection also emits `error`.
    server.on('error', reject);
    server.listen(port, '127.0.0.1', resolve);
  });
  const address = server.server.address() as AddressInfo;

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${address.port}`,
      MAIL_FROM: 'Nearhaven <no-reply@nearhaven.test>',
    },
    messages,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
