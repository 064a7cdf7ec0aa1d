import { useEffect, useState } from 'react';
import { launch } from '../services/launch';

let launching = null;

/** Starts the app once, however often Android rebuilds its screen. Returns any error. */
export function useLaunch() {
  const [error, setError] = useState(null);
  useEffect(() => {
    launching ??= launch();
    launching.catch(setError);
  }, []);
  return error;
}
