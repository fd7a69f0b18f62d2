// Only an installed Android app can get a photo back after it was ended behind the camera.
export async function awaitPhotos() {}
export async function stopAwaitingPhotos() {}
