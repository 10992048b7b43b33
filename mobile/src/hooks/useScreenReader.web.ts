// A browser does not tell.
export const useScreenReader = () => false;
