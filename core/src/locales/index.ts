// One line per language.
export { de } from './de';
export { en } from './en';
export { nl } from './nl';
export { pl } from './pl';
