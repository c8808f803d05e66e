/** A browser always gets the stand-in. */
export const GoogleMap = null;
