/**
 * The options for navigating to a screen that has `getId`. Without `pop`, one that is already open
 * moves to the top of the stack, and react-native-screens then stops delivering touches.
 */
export const RETURN_IF_OPEN = { pop: true };
