/** Whether only the server's own machine can reach this address. */
export const isLocalOnly = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
