/**
 * The body to send under `Content-Encoding: gzip`, if the platform can make one. React Native compresses a text
 * body itself when it sees that header, off the JavaScript thread. On Android it drops the header from any other.
 */
export const gzipped = async (text: string): Promise<string | ArrayBuffer | undefined> => text;
