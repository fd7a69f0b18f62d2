// Once a program has freed a large block, glibc keeps blocks up to that size for reuse, in every thread. After some
// photos and documents that is 400 MB that nothing uses. Node has no setting for it, so this calls mallopt(3).

const [M_TRIM_THRESHOLD, M_MMAP_THRESHOLD] = [-1, -3];
const KEPT_BYTES = 1024 * 1024;

async function openGlibc() {
  const { default: koffi } = await import('koffi');
  const glibc = koffi.load('libc.so.6');
  const set = glibc.func('int mallopt(int, int)');
  for (const threshold of [M_TRIM_THRESHOLD, M_MMAP_THRESHOLD]) set(threshold, KEPT_BYTES);
  return { trim: glibc.func('int malloc_trim(size_t)') };
}

let opened: Promise<Awaited<ReturnType<typeof openGlibc>> | undefined> | undefined;

/** From now on, large blocks go back to the system as they are freed. Without glibc they do so anyway. */
export const stopHoarding = () => (opened ??= openGlibc().catch(() => undefined));

/** Also returns the gaps between small blocks. */
export const returnFreedMemory = async () => void (await stopHoarding())?.trim(0);
