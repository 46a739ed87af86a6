import { Linking } from 'react-native';

const listeners = new Set();

/** Sets the link that starts the app, or none. */
export function launchWith(url) {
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
};
