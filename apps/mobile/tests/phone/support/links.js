import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const listeners = new Set();
let launchUrl = null;

/** Sets the link that starts the app, or none. React Navigation asks React Native, and Root asks Expo. */
export function launchWith(url) {
  launchUrl = url;
  Linking.getInitialURL.mockImplementation(async () => url);
  Linking.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export const receiveLink = (url) => listeners.forEach((listener) => listener({ url }));

export const library = {
  createURL: (path) => `selfcare://${path}`,
  openSettings: jest.fn(async () => {}),
  useLinkingURL() {
    const [url, setUrl] = useState(launchUrl);
    useEffect(() => Linking.addEventListener('url', (event) => setUrl(event.url)).remove, []);
    return url;
  },
};
