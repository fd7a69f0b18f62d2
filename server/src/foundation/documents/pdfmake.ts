import pdfmake from 'pdfmake';
import { fontFiles } from './font';

const paths = Object.values(fontFiles).flatMap(({ normal, bold }) => [normal, bold]);

pdfmake.setFonts(fontFiles);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => paths.includes(path));

/** With our fonts, and with no way to any other file or address. */
export { pdfmake };
