// Opens the screen that a drumo:// link or a tapped reminder names.
import {
  getActionFromState,
  getStateFromPath,
  useNavigation,
  type PathConfigMap,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import type { StackParams } from './params';

const URL_PREFIX = 'drumo://';

const SCREEN_PATHS: PathConfigMap<StackParams> = {
  Tabs: {
    screens: {
      Plan: 'plan',
      Departures: 'departures',
      Tickets: 'tickets',
      Bikes: 'bikes',
      Parking: 'parking',
    },
  },
  Account: 'account',
  LinkSignIn: 'links/sign-in',
  ConfirmEmail: 'links/confirm-email',
};

function getLinkAction(url: string | null) {
  if (!url?.startsWith(URL_PREFIX)) return undefined;
  const config = { screens: SCREEN_PATHS };
  const state = getStateFromPath(url.slice(URL_PREFIX.length), config);
  return state && getActionFromState(state, config);
}

export function DeepLinkHandler() {
  const navigation = useNavigation();
  const { device, stores } = useServices();

  useEffect(() => {
    function openUrl(url: string | null) {
      const action = getLinkAction(url);
      // A pending deletion leaves no other screen to open.
      const isLocked = stores.session.getState().user?.deletionRequestedAt;
      if (action && !isLocked) navigation.dispatch(action);
    }

    void device.links.getInitialUrl().then(openUrl);
    void device.notifications.getInitialUrl().then(openUrl);
    const unsubscribeFromLinks = device.links.subscribe(openUrl);
    const unsubscribeFromTaps = device.notifications.subscribeToTaps(openUrl);
    return () => {
      unsubscribeFromLinks();
      unsubscribeFromTaps();
    };
  }, [device, navigation, stores]);

  return null;
}
