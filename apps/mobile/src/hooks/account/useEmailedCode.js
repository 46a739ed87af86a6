import { tidyAccountFields } from '@selfcare/records';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { requestCode } from '../../store/session';
import { useNotice } from '../useNotice';

/** `send()` emails a code. `isSent` holds only while `email` is still the address that it went to. */
export function useEmailedCode(email) {
  const dispatch = useDispatch();
  const notify = useNotice();
  const [sentTo, setSentTo] = useState(null);
  const address = tidyAccountFields({ email }).email;
  const isSent = sentTo === address;

  async function send() {
    await dispatch(requestCode(address));
    if (isSent) notify('A new code is on its way.');
    setSentTo(address);
  }

  return { address, isSent, send };
}
