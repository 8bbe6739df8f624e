/** Browsers have no audio modes, and this keeps expo-audio out of the first screen's code. */

export async function setAudioMode(): Promise<void> {}
