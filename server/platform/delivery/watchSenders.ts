import type { CodeDelivery } from './codeDelivery';
import { SendRecord } from './SendRecord';

/** Gives each sender a record. */
export function watchSenders(delivery: CodeDelivery): CodeDelivery {
  const senders = { ...delivery.senders };
  const records = (['email', 'phone'] as const).flatMap(channel => {
    const send = senders[channel];
    if (!send) return [];
    const record = new SendRecord(channel);
    senders[channel] = (...message) => record.note(send(...message));
    return record;
  });
  return { ...delivery, senders, records };
}
