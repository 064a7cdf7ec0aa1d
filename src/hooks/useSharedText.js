import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { inBackground } from '../services/runner';

/** Text sent from another app, which arrives as `cantonese://share?text=…`. */
export function useSharedText(onText) {
  const receive = useEffectEvent(url => {
    const encoded = /[?&]text=([^&#]+)/.exec(url ?? '')?.[1];
    if (encoded) {
      inBackground(() => onText(decodeURIComponent(encoded)));
    }
  });
  useEffect(() => {
    Linking.getInitialURL().then(receive);
    const listener = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => listener.remove();
  }, []);
}
