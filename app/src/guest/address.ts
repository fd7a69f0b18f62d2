import { posterPath, receiptPath } from '@incident/core/posters/protocol';
import { create } from 'zustand';

type Address = { token: string; receipt?: undefined } | { receipt: string; token?: undefined };

const current = (): Address =>
  location.pathname === receiptPath
    ? {
        receipt: location.hash
          .slice(1)
          .toLowerCase()
          .replace(/[^\w-]/g, ''),
      }
    : { token: location.pathname.slice(posterPath('').length).toUpperCase() };

/** The page is a poster's form or one report's receipt, as the address bar says. */
export const useAddress = create<Address>(current);
window.addEventListener('popstate', () => useAddress.setState(current(), true));

export const privateLink = (receipt: string) => `${location.origin}${receiptPath}#${receipt}`;

function go(url: string, how: 'pushState' | 'replaceState' = 'pushState') {
  history[how](null, '', url);
  useAddress.setState(current(), true);
}

export const showReceipt = (receipt: string) => go(privateLink(receipt));
export const showPoster = (token: string) => go(posterPath(token));
/** Takes the receipt out of the address bar, so that the next person on this phone cannot reload it. */
export const leaveReceipt = (token?: string) => go(token ? posterPath(token) : receiptPath, 'replaceState');
