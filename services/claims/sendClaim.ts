import { receiptsApi } from '../../domain/api/receipts';
import { callApi } from '../api/callApi';
import { deviceId } from '../device/deviceId';
import type { QueuePorts } from './queueTypes';

export const sendClaim: QueuePorts['send'] = async ({ id, body }, { photo, token, signal, onProgress }) =>
  callApi(
    receiptsApi.submit,
    { body },
    { idempotencyKey: id, deviceId: await deviceId(), image: photo, token, signal, onUploadProgress: onProgress }
  );

export const findClaim: QueuePorts['find'] = ({ id }, token) => callApi(receiptsApi.upload, { params: { key: id } }, { token });
