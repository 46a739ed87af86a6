import { Share, TurboModuleRegistry } from 'react-native';
import { copyLink } from '../../../src/services/input/copyLink';

const LINK = 'https://planner.example.com/s/1';

// The library is the real one, which throws on import unless the registry has its native module.
function withClipboardModule(nativeModule) {
  for (const method of ['get', 'getEnforcing']) {
    const lookUp = TurboModuleRegistry[method];
    jest
      .spyOn(TurboModuleRegistry, method)
      .mockImplementation((name) => (name === 'RNCClipboard' ? nativeModule : lookUp(name)));
  }
}

beforeEach(() => jest.spyOn(Share, 'share').mockResolvedValue({}));

test('in Expo Go, which has no clipboard module, the share sheet offers the link', async () => {
  expect(await copyLink(LINK)).toBe(false);
  expect(Share.share.mock.calls).toEqual([[{ message: LINK }]]);
});

test('in a store build, the link goes on the clipboard', async () => {
  const setString = jest.fn();
  withClipboardModule({ setString, addListener() {}, removeListeners() {} });
  expect(await copyLink(LINK)).toBe(true);
  expect(setString.mock.calls).toEqual([[LINK]]);
  expect(Share.share).not.toHaveBeenCalled();
});
