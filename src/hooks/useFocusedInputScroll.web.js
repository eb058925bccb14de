// A browser scrolls the focused input into view itself.
export const useFocusedInputScroll = () => ({});
