import { Refusal } from '@pbm/shared/helpers/errors/Refusal';
import * as field from '@pbm/shared/helpers/input/fields';
import { BANK_MEANINGS } from '@pbm/shared/model/imports/BankStatement';
import { Router } from 'express';
import { ownerOf } from '../auth/requireSignIn';
import { readApart } from '../imports/readApart';
import { FILE_FIELDS, jsonField, receiveFile } from '../imports/receiveFile';
import { readAccount } from '../records/readAccount';
import { present } from '../routes/present';
import type { Services } from '../Services';
import { matchRows } from './matchRows';

const statementFields = FILE_FIELDS.extend({
  columns: jsonField(
    field.oneOf(BANK_MEANINGS).nullable(),
    '{"Paid": "moneyIn"}',
  ),
  moneyIn: field.shortText,
}).partial();

export const bankRoutes = (services: Services): Router =>
  Router().post('/bank-statements', async (request, response) => {
    const { id, currency } = ownerOf(request);
    const { bytes, fields: choices } = await receiveFile(
      request,
      response,
      statementFields,
    );
    const read = await readApart('readStatement', { bytes, choices, currency });
    if ('options' in read) {
      const question = new Refusal('choice_needed', {
        field: 'moneyIn',
        detail: 'Which of these is money in?',
      });
      response
        .status(question.status)
        .json({ error: question.toBody(), ...read });
      return;
    }
    const { user, all } = await readAccount(services, id, [
      'customers',
      'documents',
      'payments',
    ]);
    const received = await matchRows(read.received, {
      customers: all('customers'),
      documents: all('documents'),
      payments: all('payments'),
    });
    response.json(
      present(
        user,
        { ...read, received },
        {
          received: { row: 'count', amount: 'amount' },
          skipped: { row: 'count' },
        },
      ),
    );
  });
