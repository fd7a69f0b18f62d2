import pdfmake from 'pdfmake';
import { fontFiles } from './font';

pdfmake.setFonts({ Inter: { ...fontFiles, italics: fontFiles.normal, bolditalics: fontFiles.bold } });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fontFiles).includes(path));

/** With our font, and with no way to any other file or address. */
export { pdfmake };
