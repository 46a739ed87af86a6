import Ajv from 'ajv';
import { FORMATS } from './formats.js';

/** `verbose` puts the broken schema in each error, and our messages are made from that. */
export const createAjv = (options) =>
  new Ajv({ formats: FORMATS, verbose: true, messages: false, ...options });
