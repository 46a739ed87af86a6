// The phone's storage meets the same suite in tests/phone/services/storage.test.js.
import 'fake-indexeddb/auto';
import { storage as inBrowser } from '../../src/services/storage/storage.web.js';
import { createMemoryStorage } from './support/memoryStorage.js';
import { describeStorage } from './support/storageSuite.js';

const inTests = createMemoryStorage(new Map());

describe('in a browser', () => describeStorage(() => inBrowser));

describe("in the store's tests", () => describeStorage(() => inTests));
