import type { ErrorBody } from '@pbm/shared/helpers/errors/Refusal';
import type {
  BankStatement,
  MoneyInQuestion,
} from '@pbm/shared/model/imports/BankStatement';
import type { ApiClient } from './ApiClient';

export async function sendStatement(
  { url, token }: ApiClient,
  csv: string,
  fields: Record<string, string> = {},
) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([csv]), 'statement.csv');
  const headers = { Authorization: `Bearer ${token}` };
  const reply = await fetch(`${url}/bank-statements`, {
    method: 'POST',
    headers,
    body,
  });
  return (await reply.json()) as BankStatement<string> &
    MoneyInQuestion & { error: ErrorBody };
}
