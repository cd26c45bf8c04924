export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 430, height: 932 };
