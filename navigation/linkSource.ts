import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

const LINK_TO_SCREEN = /^(https:\/\/[^/]+|[^/]+:\/)\/app\//;

/** A link to a screen has come while there was no navigator to follow it. */
export const isLinkWaiting = () => LINK_TO_SCREEN.test(getLinkingURL() ?? '');

/**
 * Expo keeps the latest link, where React Native knows only the activity's first and so misses one that revives an app which Android had
 * ended. A link is cleared once it is followed, or the next navigator would follow it again.
 */
export const linkSource: Pick<LinkingOptions<object>, 'getInitialURL' | 'subscribe'> = {
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(follow) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      follow(url);
    });
    return () => subscription.remove();
  },
};
