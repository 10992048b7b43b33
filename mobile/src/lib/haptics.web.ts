const nothing = () => {};

/** Browsers log an error for a vibration that no tap came before, as after a scan. */
export const haptics = { tick: nothing, success: nothing, error: nothing };
