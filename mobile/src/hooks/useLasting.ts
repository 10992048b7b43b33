import { useEffect, useState } from 'react';

/** Whether `active` has held for this long. Until then, each new `subject` starts the wait again. */
export function useLasting(active: boolean, milliseconds: number, subject?: string) {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !active) setLasted(false);
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => setLasted(true), milliseconds);
    return () => clearTimeout(timer);
  }, [active, milliseconds, subject]);
  return hasLasted;
}
