const MAX_REPLY_BYTES = 1_000_000;

/**
 * Asks one of the operator's own services. Resolves to nothing when the service refuses the question
 * itself (400), which asking again would not mend, and rejects on every other failure.
 */
export async function askSource(
  baseUrl: string,
  path: string,
  params: Record<string, string | number>,
  signal: AbortSignal,
): Promise<unknown> {
  const { default: axios } = await import('axios');
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}${path}`;
  const reply = await axios.get<unknown>(url.href, {
    params,
    signal,
    headers: { accept: 'application/json', 'user-agent': 'incident-server' },
    maxContentLength: MAX_REPLY_BYTES,
    // A worker's position goes to the address that the operator named, and nowhere else.
    maxRedirects: 0,
    proxy: false,
    validateStatus: (status) => status === 200 || status === 400,
  });
  return reply.status === 200 ? reply.data : undefined;
}
