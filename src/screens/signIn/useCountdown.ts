import {useEffect, useState} from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock instead of counting ticks, because timers stop while the app is in the background. */
export const useCountdown = (durationSeconds: number): Countdown => {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const readClock = () =>
      setElapsedSeconds(
        Math.min(
          Math.round((Date.now() - startTimeMs) / 1000),
          durationSeconds,
        ),
      );
    readClock();
    const timer = setInterval(readClock, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startTimeMs]);

  return {
    remainingSeconds: durationSeconds - elapsedSeconds,
    restartCountdown: () => setStartTimeMs(Date.now()),
  };
};
