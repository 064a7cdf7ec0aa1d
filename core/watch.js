// A window's audio may run this far past its end, to finish its last sentence.
export const WINDOW_TAIL_SEC = 6;

// Windows this far past the one that is playing are charged with it, so no minute is paid before it plays.
export const WINDOWS_AHEAD = 2;
