import type { IntegrationServices } from '../../src/services/integrationServices';
import { devIntegrationServices } from '../integrationServices';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens a popup. The dev server's return page posts its URL back to this window. */
function openSession(url: string): Promise<string | null> {
  const popup = window.open(url, 'tercet-session', 'width=480,height=640');

  return new Promise((resolve) => {
    const closePoll = setInterval(
      () => (!popup || popup.closed) && finishAuthorization(null),
      CLOSE_POLL_INTERVAL_MS,
    );
    window.addEventListener('message', handleMessage);

    function handleMessage(event: MessageEvent<{ returnUrl: string }>) {
      if (event.source === popup) finishAuthorization(event.data.returnUrl);
    }

    function finishAuthorization(returnUrl: string | null) {
      clearInterval(closePoll);
      window.removeEventListener('message', handleMessage);
      popup?.close();
      resolve(returnUrl);
    }
  });
}

export const previewIntegrationServices: IntegrationServices = {
  ...devIntegrationServices,
  systemBrowser: { oauthReturnUrl: '/dev/providers/return', openSession },
  restartApp: () => location.reload(),
};
