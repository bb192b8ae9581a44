import type {DeviceControls} from '../fakes/DeviceControls';

const CLOSE_POLL_INTERVAL_MS = 500;

/** Plays the system browser with a window that can send back a deep link until it is closed. */
export const openBrowser = (url: string, controls: DeviceControls): void => {
  const browserWindow = window.open(url);
  const forwardLink = ({source, data}: MessageEvent<{link?: string}>) => {
    if (source === browserWindow && data.link) {
      controls.setValue('incomingUrl', data.link);
      browserWindow?.close();
    }
  };
  window.addEventListener('message', forwardLink);
  const timer = setInterval(() => {
    if (browserWindow?.closed ?? true) {
      clearInterval(timer);
      window.removeEventListener('message', forwardLink);
      controls.setValue('isForeground', true);
    }
  }, CLOSE_POLL_INTERVAL_MS);
};
