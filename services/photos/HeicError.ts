import { i18n } from '../../locales/i18n';

/** This browser can't open an iPhone's photo. Its `message` says so, and what to do. */
export class HeicError extends Error {
  constructor() {
    super(i18n.t('common.image.heic'));
  }
}
