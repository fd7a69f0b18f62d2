// One line per language.
export { en } from './en';
export { nl } from './nl';
