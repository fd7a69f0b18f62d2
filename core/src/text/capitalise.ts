/** For the start of a sentence or a label. The Dutch "ij" is one letter: IJzel. */
export const capitalise = (text: string) => text.replace(/^(ij|.)/, (first) => first.toUpperCase());
