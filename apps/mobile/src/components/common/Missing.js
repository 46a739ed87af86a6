import { Message } from './Message';
import { Screen } from '../frame/Screen';

/** For an address whose routine or product has been deleted, here or on another device. */
export function Missing({ what }) {
  return (
    <Screen title={`No such ${what}`}>
      <Message
        icon="search-outline"
        title={`This ${what} isn't here`}
        text="It may have been deleted, or may not have synced to this device yet."
      />
    </Screen>
  );
}
