/** The guest page has no room for the toast library, and says nothing in passing but a rare failure. */
export const toast = (text: string) => window.alert(text);
