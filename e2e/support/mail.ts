import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getTestEnvironment } from './environment';

interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Returns what the SMTP sink has received for `recipient`, oldest first. */
async function listMail(recipient: string): Promise<Mail[]> {
  const log = await readFile(getTestEnvironment().mailLogPath, 'utf8');
  const completeLines = log.split('\n').slice(0, -1);
  return completeLines
    .map((line): Mail => JSON.parse(line))
    .filter(({ recipients }) => recipients.includes(recipient));
}

/** Waits for mail to `recipient` whose subject matches, and returns the latest. */
export async function waitForMail(recipient: string, subjectPattern = /./): Promise<Mail> {
  const findMail = async () =>
    (await listMail(recipient)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail, `mail to ${recipient} matching ${subjectPattern}`).toBeDefined();
  return (await findMail()) as Mail;
}
