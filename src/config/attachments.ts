export const MAX_ATTACHMENT_BYTES = 52_428_800;

/** The total size of downloaded attachments that stay on the phone. */
export const MAX_ATTACHMENT_CACHE_BYTES = 5 * MAX_ATTACHMENT_BYTES;

/** The longer side of a compressed camera photo, in pixels. */
export const CAMERA_PHOTO_MAX_SIDE = 2048;
export const CAMERA_PHOTO_QUALITY = 0.8;

export const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** Executables, installers and scripts. The server also inspects the content. */
export const UNSUPPORTED_EXTENSIONS = new Set(
  [
    'exe com dll scr lnk reg jar app appimage',
    'msi msix msp appx apk aab xapk ipa dmg pkg deb rpm',
    'bat cmd ps1 psm1 vbs vbe wsf hta js jse mjs sh bash zsh command py pl rb php',
  ].flatMap((extensions) => extensions.split(' ')),
);
