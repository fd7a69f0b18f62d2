import { v4 } from 'uuid';

// `crypto.randomUUID` is missing on plain HTTP, which is how a phone reaches a server on the local network.
export const newId = (): string => v4();
