import { eq } from 'drizzle-orm';
import { notificationsApi } from '../../../domain/api/notifications';
import type { Feature } from '../../platform/host/Feature';
import { addPushToken, inboxOf, readNotification, readWholeInbox } from './inbox';
import { newsJob, sendNews } from './news';
import { notifications } from './tables';

const done = () => ({ ok: true as const });

export const notificationsFeature: Feature = {
  routes(router, ctx) {
    router.handle(notificationsApi.inbox, ({ caller, query }) => inboxOf(ctx, caller, query));
    router.handle(notificationsApi.read, ({ caller, params }) => readNotification(ctx, caller, params.id));
    router.handle(notificationsApi.readAll, ({ caller }) => readWholeInbox(ctx, caller.id).then(done));
    router.handle(notificationsApi.addPushToken, ({ caller, body }) => addPushToken(ctx, caller.id, body.token).then(done));
    router.handle(notificationsApi.sendNews, ({ caller, body, transact }) => transact(tx => sendNews(tx, ctx, caller, body)));
  },
  jobs: [newsJob],
  async erase(tx, memberId) {
    await tx.delete(notifications).where(eq(notifications.memberId, memberId));
    return [];
  },
};
