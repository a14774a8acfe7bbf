import { PAYMENT_RETURN_URL_PREFIX } from '@city-gas/rules/pay';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

/** Tells the server where the gateway's page must return to. */
export const paymentClient = 'app';

/** Opens the gateway's page. Resolves when it closes, or at once if the system browser shows it. */
export async function openPaymentPage(url: string): Promise<void> {
  if (!(await InAppBrowser.isAvailable())) return Linking.openURL(url);

  // `openAuth` matches only the scheme on iOS, so a card app's bare-scheme link would end the payment.
  const subscription = Linking.addEventListener('url', (link) => {
    if (link.url.startsWith(PAYMENT_RETURN_URL_PREFIX)) InAppBrowser.close();
  });
  try {
    await InAppBrowser.open(url, {
      animated: true,
      dismissButtonStyle: 'close',
      modalEnabled: true,
      modalPresentationStyle: 'fullScreen',
      enableDefaultShare: false,
      // These two keep the page open on Android while the customer is in a card app.
      forceCloseOnRedirection: false,
      showInRecents: true,
    });
  } finally {
    subscription.remove();
  }
}
