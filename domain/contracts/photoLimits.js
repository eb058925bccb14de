export const MAX_CONTRACT_PHOTOS = 20;

// Applies to the longer edge.
export const MAX_CONTRACT_PHOTO_PIXELS = 1600;

// A PDF embeds each JPEG unchanged, so 20 photos use 8 MB of the 10 MB file limit. The remainder
// covers the text, the fonts and the signature record.
export const MAX_CONTRACT_PHOTO_BYTES = 400_000;
