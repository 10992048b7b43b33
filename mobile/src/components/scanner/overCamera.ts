/** The picture behind is whatever the camera sees, so these do not follow the theme. */
export const OVER_CAMERA = { backdrop: '#080D18', scrim: '#000000B3', ink: '#FFFFFF' };
