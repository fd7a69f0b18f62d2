import { defineText } from '@incident/core/text/define';

export const photoText = defineText('photos', {
  photos: { en: 'Photos', nl: "Foto's" },
  camera: { en: 'Camera', nl: 'Camera' },
  library: { en: 'Library', nl: 'Galerij' },
  photo: { en: 'Photo {{number}} of {{total}}', nl: 'Foto {{number}} van {{total}}' },
  remove: { en: 'Remove photo {{number}}', nl: 'Foto {{number}} verwijderen' },
  removeQuestion: { en: 'Remove this photo?', nl: 'Deze foto verwijderen?' },
  confirmRemove: { en: 'Remove', nl: 'Verwijderen' },
  previous: { en: 'Previous photo', nl: 'Vorige foto' },
  next: { en: 'Next photo', nl: 'Volgende foto' },
  preparing: { en: 'Preparing photo', nl: 'Foto voorbereiden' },
  onItsWay: { en: 'On its way', nl: 'Onderweg' },
  lost: { en: 'Missing', nl: 'Ontbreekt' },
  offline: { en: 'Not loaded', nl: 'Niet geladen' },
  notAnImage: {
    en: 'This file is not a photo, or it is damaged. Choose a JPEG or PNG.',
    nl: 'Dit bestand is geen foto, of het is beschadigd. Kies een JPEG of PNG.',
  },
  heic: {
    en: 'This browser cannot read HEIC photos. Save the photo as JPEG, or use Safari or the phone app.',
    nl: "Deze browser kan HEIC-foto's niet lezen. Bewaar de foto als JPEG, of gebruik Safari of de telefoonapp.",
  },
  tooLarge: {
    en: 'This photo is over {{megabytes}} MB, even when made smaller. Choose another.',
    nl: 'Deze foto is ook verkleind groter dan {{megabytes}} MB. Kies een andere.',
  },
  storageFull: {
    en: 'The photo was not added: the storage on this device is full. You can go on without it.',
    nl: 'De foto is niet toegevoegd: de opslag van dit apparaat is vol. Je kunt zonder verder.',
  },
  failed: {
    en: 'The photo was not added. Try again.',
    nl: 'De foto is niet toegevoegd. Probeer het opnieuw.',
  },
  cameraDenied: {
    en: 'This app may not use the camera. Allow it in settings, choose a photo from the library, or go on without.',
    nl: 'Deze app mag de camera niet gebruiken. Sta het toe in de instellingen, kies een foto uit de galerij of ga zonder verder.',
  },
  openSettings: { en: 'Open settings', nl: 'Instellingen openen' },
});
