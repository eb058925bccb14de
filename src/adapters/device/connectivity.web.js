// In Chromium, NetInfo listens only to navigator.connection, which can miss a reconnection.
const CONNECTIVITY_EVENTS = ['online', 'offline'];

export const connectivity = {
  watchIsOnline: (onChange) => {
    const reportState = () => onChange(navigator.onLine);
    CONNECTIVITY_EVENTS.forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () =>
      CONNECTIVITY_EVENTS.forEach((name) => window.removeEventListener(name, reportState));
  },
};
