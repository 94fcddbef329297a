import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** The current time, renewed as each minute begins: sessions open, start and stop being cancellable on the minute. */
export function useMinuteClock(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
