import { receiptsApi } from '../../domain/api/receipts';
import { callApi } from '../api/callApi';
import type { QueuePorts } from './queueTypes';

export const sendClaim: QueuePorts['send'] = ({ id, body }, { photo, token, signal, onProgress }) =>
  callApi(receiptsApi.submit, { body }, { idempotencyKey: id, image: photo, token, signal, onUploadProgress: onProgress });
