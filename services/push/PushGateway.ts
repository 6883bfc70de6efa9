import type { Notification } from '../../domain/notifications/notification';

export type Push = Pick<Notification, 'id' | 'title' | 'body' | 'targetType' | 'targetId'>;

export interface PushGateway {
  /** This device's token, or null while notifications are not allowed. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onReceive(handler: (push: Push) => void): () => void;
}

/** `askable` is before the member has said no for good. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface Reminder {
  push: Push;
  at: Date;
}

/** The system's notification tray. */
export interface Tray {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  show(push: Push): Promise<void>;
  /** Replaces the reminders that it scheduled before. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** A reminder that the member asked for. `schedule` leaves it alone, and it shows over the open app too. */
  remind(reminder: Reminder): Promise<void>;
  /** Drops the reminder that the member asked for. */
  forget(target: Pick<Push, 'targetType' | 'targetId'>): Promise<void>;
  /** Removes all that is shown or scheduled. */
  clear(): Promise<void>;
  onOpen(handler: (push: Push) => void): () => void;
}
