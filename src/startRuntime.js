import { createI18n } from './i18n/createI18n';
import { createServices } from './services/createServices';
import { createStore } from './store/createStore';

/** Starts everything that runs outside React. `stop` ends its timers and listeners. */
export const startRuntime = (adapters) => {
  const store = createStore();
  const i18n = createI18n(adapters.deviceLanguages);
  const services = createServices({ adapters, store, i18n });
  services.language.restoreLanguage().catch(console.warn);
  const stoppers = [services.session.start(), services.recurring.start()];
  return { store, i18n, services, stop: () => stoppers.forEach((stop) => stop()) };
};
