export function watchConnection(onChange) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}

export const defaultServerUrl = window.location.origin;
