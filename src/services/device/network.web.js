export function watchConnection(onChange) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}

export const defaultServerUrl = window.location.origin;

// The browser itself blocks plain HTTP from a secure page.
export const allowsPlainHttp = true;
