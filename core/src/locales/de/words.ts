export { default as common } from './common.json';
export { default as emergency } from './emergency.json';
export { default as guest } from './guest.json';
export { default as photos } from './photos.json';
export { default as posterPrint } from './posterPrint.json';
export { default as problems } from './problems.json';
export { default as report } from './report.json';
export { default as vocabulary } from './vocabulary.json';
