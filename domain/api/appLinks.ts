import { z } from 'zod';
import { endpoint } from './endpoint';

export const appLinksApi = {
  ios: endpoint({
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    summary: 'The iOS app that opens links under /app/',
    response: z.looseObject({}),
  }),
  android: endpoint({
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    summary: 'The Android app that opens links under /app/',
    response: z.array(z.looseObject({})),
  }),
};
