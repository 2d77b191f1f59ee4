import { object, string, type ObjectSchema } from 'yup';

import { createMoneySchema, type MoneyProfile } from './money';
import { RECURRENCE_INTERVALS, type RecurrenceInterval } from './recurrence';
import { TRANSACTION_KINDS, type TransactionKind } from './transactions';
import { createMessage, createOptionalTextSchema } from './validation';

const MAX_NOTE_LENGTH = 500;

/** The fields of the transaction form and of the recurring entry form. */
export interface PaymentValues<Amount> {
  kind: TransactionKind;
  amount: Amount;
  categoryId: string;
  note: string;
  date: string;
  /** Null for a single transaction. */
  interval: RecurrenceInterval | null;
  endDate: string | null;
}

interface Options {
  storedCents?: number;
  /** Accepts an `endDate` before `date`, which ends a stored recurring entry. */
  allowsEarlierEnd?: boolean;
}

export function createPaymentSchema(
  profile: MoneyProfile,
  { storedCents, allowsEarlierEnd = false }: Options = {},
): ObjectSchema<PaymentValues<number>> {
  return object({
    kind: string().oneOf(TRANSACTION_KINDS).defined(),
    amount: createMoneySchema(profile, storedCents),
    categoryId: string().required(createMessage('finance.validation.categoryRequired')),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    date: string().defined(),
    interval: string().oneOf(RECURRENCE_INTERVALS).nullable().defined(),
    endDate: string()
      .nullable()
      .defined()
      .test({
        message: createMessage('finance.validation.endBeforeStart'),
        test: (endDate, context) => {
          const { interval, date } = context.parent as PaymentValues<number>;
          return allowsEarlierEnd || interval === null || endDate === null || endDate >= date;
        },
      }),
  });
}
