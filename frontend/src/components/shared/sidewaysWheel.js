/** Only a browser has a wheel to turn sideways. */
export const sidewaysWheel = undefined;
