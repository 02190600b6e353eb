import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

export interface CaughtMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  /** The first URL in `text`. */
  link: string | undefined;
}

interface MailCatcherOptions {
  port?: number;
  /** An exception makes the server refuse the message. */
  onMail: (mail: CaughtMail) => void;
}

async function parseMail(stream: Readable, recipient: string): Promise<CaughtMail> {
  const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
  return { recipient, subject, text, html, link: /https?:\/\/\S+/.exec(text)?.[0] };
}

/** Starts a loopback SMTP server that hands each message to `onMail` and delivers nothing. */
export async function startMailCatcher({ port = 0, onMail }: MailCatcherOptions) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onData(stream, { envelope }, callback) {
      const recipient = envelope.rcptTo.map(({ address }) => address).join(', ');
      parseMail(stream, recipient)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  // Without a listener, a client that drops its connection would end the process.
  smtpServer.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const listener = smtpServer.listen(port, HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${HOST}:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
