export async function gzipped(text: string): Promise<string | ArrayBuffer | undefined> {
  // Safari has it from 16.4.
  if (typeof CompressionStream === 'undefined') return undefined;
  return new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();
}
