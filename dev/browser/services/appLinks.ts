import type { AppLinks } from '../../../src/services/appLinks.service';

/** The page's fragment stands in for a link, as in `/#safarsouq://bookings/<id>`. */
export const appLinks: AppLinks = {
  getInitialUrl: async () => consumeFragment() || null,
  subscribe(listener) {
    const notifyListener = () => listener(consumeFragment());
    window.addEventListener('hashchange', notifyListener);
    return () => window.removeEventListener('hashchange', notifyListener);
  },
};

function consumeFragment(): string {
  const fragment = window.location.hash.slice(1);
  window.history.replaceState(null, '', window.location.pathname);
  return fragment;
}
