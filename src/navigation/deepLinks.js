import { getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { createStore, useStore } from 'zustand';
import { stackScreens } from './stackScreens';

const URL_PREFIX = 'paceflock://';

const LINK_CONFIG = {
  screens: Object.fromEntries(
    Object.entries(stackScreens)
      .filter(([, screen]) => screen.path)
      .map(([name, screen]) => [name, screen.path]),
  ),
};

/** The `{ name, params }` that `url` opens, or undefined when it is not one of our links. */
function parseDeepLink(url) {
  if (!url?.startsWith(URL_PREFIX)) return undefined;
  // Any app can send a link, so its query string must not become screen parameters.
  const [path] = url.slice(URL_PREFIX.length).split('?');
  try {
    const route = getStateFromPath(path, LINK_CONFIG)?.routes[0];
    return route && route.name in LINK_CONFIG.screens ? route : undefined;
  } catch (error) {
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

/** A store with the `route` of the last link or notification, kept until a user is signed in. */
export function watchDeepLinks(platform) {
  const linkStore = createStore(() => ({ route: null, openLink }));

  function openLink(url) {
    const route = parseDeepLink(url);
    if (route) linkStore.setState({ route });
  }

  Linking.addEventListener('url', ({ url }) => openLink(url));
  platform.notifications.onOpen(openLink);
  return linkStore;
}

/**
 * Opens the link that mounted the app. Android reports it as the initial URL of each new activity,
 * also when a recording has kept the process alive.
 */
export function useInitialLink(linkStore) {
  useEffect(() => {
    Linking.getInitialURL().then(linkStore.getState().openLink);
  }, [linkStore]);
}

export function DeepLinkOpener({ linkStore }) {
  const navigation = useNavigation();
  const { route } = useStore(linkStore);

  useEffect(() => {
    if (!route) return;
    linkStore.setState({ route: null });
    navigation.navigate(route.name, route.params);
  }, [linkStore, navigation, route]);

  return null;
}
