import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile } from 'node:fs/promises';
import path from 'node:path';
import { newToken } from '../accounts/passwords.js';
import { remove, writeDurably } from '../../plumbing/storage/files.js';

const tokenFile = ({ dataDir }) => path.join(dataDir, 'operator-token');

export async function readOperatorToken(settings) {
  const file = tokenFile(settings);
  const token =
    settings.operatorToken ??
    (existsSync(file) && (await readFile(file, 'utf8')).trim());
  if (!token) {
    throw new Error(`There is no token in OPERATOR_TOKEN or ${file}.`);
  }
  return token;
}

export async function ensureOperatorToken(settings) {
  const file = tokenFile(settings);
  if (!settings.operatorToken && !existsSync(file)) {
    // A link appears whole, and only the first of two racing servers makes it.
    const draft = `${file}.${randomUUID()}`;
    await writeDurably(draft, `${newToken()}\n`);
    await link(draft, file)
      .catch(error => {
        if (error.code !== 'EEXIST') {
          throw error;
        }
      })
      .finally(() => remove(draft));
  }
  return readOperatorToken(settings);
}
