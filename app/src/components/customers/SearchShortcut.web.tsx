import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type * as Native from './SearchShortcut';

function focusSearchInSight(): boolean {
  const box = [
    ...document.querySelectorAll<HTMLInputElement>(
      'input[enterkeyhint=search]',
    ),
  ].find((each) => !each.closest('[aria-hidden=true]'));
  box?.focus();
  box?.select();
  return box !== undefined;
}

/** `/` goes to the search box in sight, or else to that of the customers. */
export const SearchShortcut: typeof Native.SearchShortcut = () => {
  const pathname = usePathname();
  const isOnItsWay = useRef(false);
  useEffect(() => {
    if (isOnItsWay.current) focusSearchInSight();
    isOnItsWay.current = false;
  }, [pathname]);

  useEffect(() => {
    function goToSearch(event: KeyboardEvent): void {
      if (event.key !== '/' || event.ctrlKey || event.metaKey) return;
      if (document.querySelector('input:focus, textarea:focus, [aria-modal]'))
        return;
      event.preventDefault();
      if (focusSearchInSight()) return;
      isOnItsWay.current = true;
      if (router.canDismiss()) router.dismissTo('/customers');
      else router.navigate('/customers');
    }
    addEventListener('keydown', goToSearch);
    return () => removeEventListener('keydown', goToSearch);
  }, []);
  return null;
};
