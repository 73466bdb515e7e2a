/**
 * The `windowSize` of a virtualised list, in viewports. While recording, every mounted row renders
 * again after each write, on the thread that evaluates alarms, so the default of 21 is too costly.
 */
export const LIST_WINDOW_SIZE = 5;
