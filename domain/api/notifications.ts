import { z } from 'zod';
import { newsSchema, notificationSchema } from '../notifications/notification';
import { endpoint } from './endpoint';
import { doneSchema, listOf, pageQuery, text, uuidParams } from './schemas';

export const notificationsApi = {
  inbox: endpoint({
    method: 'GET',
    path: '/me/notifications',
    access: 'member',
    summary: "The member's inbox, newest first",
    query: pageQuery,
    response: listOf(notificationSchema).extend({ unreadCount: z.int() }),
  }),
  read: endpoint({
    method: 'POST',
    path: '/me/notifications/:id/read',
    access: 'member',
    summary: 'Mark one notification as read',
    params: uuidParams,
    isRepeatable: true,
    response: notificationSchema,
  }),
  readAll: endpoint({
    method: 'POST',
    path: '/me/notifications/read',
    access: 'member',
    summary: 'Mark all as read',
    isRepeatable: true,
    response: doneSchema,
  }),
  addPushToken: endpoint({
    method: 'POST',
    path: '/me/push-token',
    access: 'member',
    summary: "Record this device's push token",
    body: z.object({ token: text(300) }),
    isRepeatable: true,
    response: doneSchema,
  }),
  sendNews: endpoint({
    method: 'POST',
    path: '/staff/news',
    access: 'staff',
    needs: 'news.send',
    summary: 'Send program news to the members of these malls, and to those who have chosen none',
    body: newsSchema,
    response: z.object({ id: z.string() }),
  }),
};
