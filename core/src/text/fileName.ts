/** Short enough for any file system at four bytes a character. */
const MAX_CHARACTERS = 60;

/** A name that every platform stores as one file. A long name loses its middle, not its extension. */
export function safeFileName(name: string): string {
  const characters = [...name.replace(/[\p{Cc}\\/:*?"<>|%#]/gu, '_').replace(/^[.\s]+/, '')];
  if (characters.length > MAX_CHARACTERS)
    characters.splice(MAX_CHARACTERS - 10, characters.length - MAX_CHARACTERS);
  return characters.join('') || 'file';
}
