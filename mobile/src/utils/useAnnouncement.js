import { useEffect } from 'react';
import { announce } from './announce';

/** Has the screen reader say `message` when it appears. On a phone, `role="alert"` alone says nothing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
