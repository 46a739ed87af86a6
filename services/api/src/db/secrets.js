import { hash, randomBytes } from 'node:crypto';

export const randomText = (bytes) => randomBytes(bytes).toString('base64url');

export const digest = (text) => hash('sha256', text, 'base64url');
