import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

interface LocalSmtpServer {
  url: string;
  /** Each received message, with its headers. */
  messages: string[];
  closeServer: () => Promise<void>;
}

/** Receives the built server's mail in tests and benchmarks. */
export async function startSmtpServer(port = 0): Promise<LocalSmtpServer> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acceptMessage) {
      text(stream).then(message => {
        messages.push(message);
        acceptMessage();
      }, acceptMessage);
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    closeServer: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
