// Sends mail through the operator's SMTP server. Without one, the demo writes each mail to a folder.
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Context } from '../context';
import { randomHex } from '../database/meta';
import { OperatorError } from '../refusal';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

type Send = (mail: Mail) => Promise<unknown>;

const SMTP_TIMEOUT_MS = 20_000;

export const mailFolder = ({ dataDir }: Context) => join(dataDir, 'mail');

function throughSmtp(url: string, from: string): Send {
  const timeouts = { connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS };
  return async (mail) => {
    // On first use, since loading it would slow every start.
    const { createTransport } = await import('nodemailer');
    return createTransport({ url, ...timeouts }).sendMail({ from, ...mail });
  };
}

function toFolder(context: Context): Send {
  return async ({ to, subject, text }) => {
    const name = `${context.now()}-${randomHex(3)}`;
    // Written aside first, so that whoever watches the folder never reads half a mail.
    const draft = join(context.dataDir, `${name}.draft`);
    await mkdir(mailFolder(context), { recursive: true });
    await writeFile(draft, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
    await rename(draft, join(mailFolder(context), `${name}.txt`));
  };
}

/** Nothing, if this server cannot send mail. */
export function mailSender(context: Context): Send | undefined {
  const { SMTP_URL, MAIL_FROM } = context.settings;
  if (!SMTP_URL) return context.mode === 'demo' ? toFolder(context) : undefined;
  if (!MAIL_FROM) throw new OperatorError('Bad setting MAIL_FROM: it is needed when SMTP_URL is set');
  return throughSmtp(SMTP_URL, MAIL_FROM);
}
